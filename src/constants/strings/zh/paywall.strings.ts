import type { CatalogWithoutSingular } from '../types';

export const paywall: CatalogWithoutSingular['paywall'] = {};
