import type { Catalog } from '../types';

export const backup: Catalog['backup'] = {};
