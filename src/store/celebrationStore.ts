import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { createPersistOptions } from './persistence';

interface CelebrationState {
  celebratedGoalIds: string[];
}

export const useCelebrationStore = create(
  persist((): CelebrationState => ({ celebratedGoalIds: [] }), createPersistOptions('celebrations'))
);
