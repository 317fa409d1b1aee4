import type { CatalogWithoutSingular } from '../types';

export const themes: CatalogWithoutSingular['themes'] = {};
