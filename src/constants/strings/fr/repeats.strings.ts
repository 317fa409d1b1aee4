import type { Catalog } from '../types';

export const repeats: Catalog['repeats'] = {};
