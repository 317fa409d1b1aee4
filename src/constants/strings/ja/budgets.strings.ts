import type { CatalogWithoutSingular } from '../types';

export const budgets: CatalogWithoutSingular['budgets'] = {};
