import type { CatalogWithoutSingular } from '../types';

export const reminder: CatalogWithoutSingular['reminder'] = {};
