import type { Catalog } from '../types';

export const drafts: Catalog['drafts'] = {};
