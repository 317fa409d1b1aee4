import type { Catalog } from '../types';

export const signIn: Catalog['signIn'] = {};
