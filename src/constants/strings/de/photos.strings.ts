import type { Catalog } from '../types';

export const photos: Catalog['photos'] = {};
