import type { CatalogWithoutSingular } from '../types';

export const photos: CatalogWithoutSingular['photos'] = {};
