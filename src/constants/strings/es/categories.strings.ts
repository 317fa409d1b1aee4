import type { Catalog } from '../types';

export const categories: Catalog['categories'] = {};
