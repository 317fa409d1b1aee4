import type { CatalogWithoutSingular } from '../types';

export const backup: CatalogWithoutSingular['backup'] = {};
