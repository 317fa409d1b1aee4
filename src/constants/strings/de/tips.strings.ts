import type { Catalog } from '../types';

export const tips: Catalog['tips'] = {};
