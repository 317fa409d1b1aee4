import type { CatalogWithoutSingular } from '../types';

export const repeats: CatalogWithoutSingular['repeats'] = {};
