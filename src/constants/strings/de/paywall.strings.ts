import type { Catalog } from '../types';

export const paywall: Catalog['paywall'] = {};
