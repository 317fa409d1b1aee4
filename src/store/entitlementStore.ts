import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { FREE_ENTITLEMENT } from '@/core/plans';

import { createPersistOptions } from './persistence';

/** The last entitlement that `Billing` returned, saved so that VIP works offline until it expires. */
export const useEntitlementStore = create(persist(() => FREE_ENTITLEMENT, createPersistOptions('entitlement')));
