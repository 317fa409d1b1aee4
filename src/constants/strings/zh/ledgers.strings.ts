import type { CatalogWithoutSingular } from '../types';

export const ledgers: CatalogWithoutSingular['ledgers'] = {};
