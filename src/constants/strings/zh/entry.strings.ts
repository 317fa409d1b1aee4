import type { CatalogWithoutSingular } from '../types';

export const entry: CatalogWithoutSingular['entry'] = {};
