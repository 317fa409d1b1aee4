import type { CatalogWithoutSingular } from '../types';

export const settings: CatalogWithoutSingular['settings'] = {};
