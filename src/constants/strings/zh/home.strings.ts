import type { CatalogWithoutSingular } from '../types';

export const home: CatalogWithoutSingular['home'] = {};
