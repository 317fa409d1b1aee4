import type { Catalog } from '../types';

export const history: Catalog['history'] = {};
