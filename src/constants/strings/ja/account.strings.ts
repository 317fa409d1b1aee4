import type { CatalogWithoutSingular } from '../types';

export const account: CatalogWithoutSingular['account'] = {};
