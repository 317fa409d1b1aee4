import type { CatalogWithoutSingular } from '../types';

export const signIn: CatalogWithoutSingular['signIn'] = {};
