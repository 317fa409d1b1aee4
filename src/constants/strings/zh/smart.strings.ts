import type { CatalogWithoutSingular } from '../types';

export const smart: CatalogWithoutSingular['smart'] = {};
