import type { Catalog } from '../types';

export const home: Catalog['home'] = {};
