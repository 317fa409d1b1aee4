import type { CatalogWithoutSingular } from '../types';

export const categories: CatalogWithoutSingular['categories'] = {};
