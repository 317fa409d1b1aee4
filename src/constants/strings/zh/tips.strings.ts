import type { CatalogWithoutSingular } from '../types';

export const tips: CatalogWithoutSingular['tips'] = {};
