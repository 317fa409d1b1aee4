import type { Catalog } from '../types';

export const entry: Catalog['entry'] = {};
