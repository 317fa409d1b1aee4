import type { Catalog } from '../types';

export const settings: Catalog['settings'] = {};
