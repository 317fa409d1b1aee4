import type { Catalog } from '../types';

export const reminder: Catalog['reminder'] = {};
