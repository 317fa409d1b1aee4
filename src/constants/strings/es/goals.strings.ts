import type { Catalog } from '../types';

export const goals: Catalog['goals'] = {};
