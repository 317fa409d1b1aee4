import type { Catalog } from '../types';

export const budgets: Catalog['budgets'] = {};
