import type { Catalog } from '../types';

export const themes: Catalog['themes'] = {};
