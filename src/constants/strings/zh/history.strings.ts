import type { CatalogWithoutSingular } from '../types';

export const history: CatalogWithoutSingular['history'] = {};
