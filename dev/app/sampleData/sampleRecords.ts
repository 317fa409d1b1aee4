import type { RecordData } from '@/core/records/kinds';
import type { Writer } from '@/db/write/writer';
import { DEFAULT_GOAL_BACKGROUND_ID } from '@/src/constants/theme/goalBackgrounds';

type GoalPlan = Omit<RecordData<'goal'>, 'backgroundId' | 'pauses' | 'completedOn' | 'archived'>;

export function saveSampleEntries(writer: Writer, entries: readonly RecordData<'entry'>[]): Promise<void> {
  return writer.saveRecords(
    'entry',
    entries.map((entry) => ({ ...entry, id: writer.createId() }))
  );
}

export function saveSampleGoal(writer: Writer, plan: GoalPlan): Promise<void> {
  const goal = {
    ...plan,
    id: writer.createId(),
    backgroundId: DEFAULT_GOAL_BACKGROUND_ID,
    pauses: [],
    completedOn: null,
    archived: false,
  };
  return writer.saveRecords('goal', [goal]);
}
