import type { Catalog } from '../types';

export const ledgers: Catalog['ledgers'] = {};
