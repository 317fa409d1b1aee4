import type { Clock } from '@/core/clock';
import { FREE_ENTITLEMENT, type Entitlement } from '@/core/plans';
import { createPersistOptions } from '@/src/store/persistence';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

export type BillingMode = 'succeed' | 'fail' | 'hang' | 'cancel';

interface DevSettings {
  clockOffsetMs: number;
  billingMode: BillingMode;
  /** The subscription as the store has it. The app keeps its own cached copy. */
  subscription: Entitlement;
  /** The subject of this install's proofs. */
  subscriberId: string;
}

function createDefaultSettings(): DevSettings {
  return { clockOffsetMs: 0, billingMode: 'succeed', subscription: FREE_ENTITLEMENT, subscriberId: randomUUID() };
}

export const useDevSettings = create(persist(createDefaultSettings, createPersistOptions('devSettings')));

export const devClock: Clock = { now: () => Date.now() + useDevSettings.getState().clockOffsetMs };
