import type { CatalogWithoutSingular } from '../types';

export const goals: CatalogWithoutSingular['goals'] = {};
