import type { Catalog } from '../types';

export const smart: Catalog['smart'] = {};
