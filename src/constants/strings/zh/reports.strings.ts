import type { CatalogWithoutSingular } from '../types';

export const reports: CatalogWithoutSingular['reports'] = {};
