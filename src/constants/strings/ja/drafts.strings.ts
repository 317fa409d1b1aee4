import type { CatalogWithoutSingular } from '../types';

export const drafts: CatalogWithoutSingular['drafts'] = {};
