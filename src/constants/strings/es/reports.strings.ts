import type { Catalog } from '../types';

export const reports: Catalog['reports'] = {};
