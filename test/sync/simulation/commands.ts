import fc from 'fast-check';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/server/durations';

export const DEVICE_INDEXES = [0, 1, 2];

const CLOCK_ERRORS_MS = [0, 3 * MINUTE_MS, -3 * MINUTE_MS, 9 * HOUR_MS, -9 * HOUR_MS, 365 * DAY_MS, -365 * DAY_MS];

const COMMAND_WEIGHTS = {
  sync: 14,
  syncLosingResponse: 5,
  syncDelayingRequest: 2,
  syncUntilKilled: 3,
  addEntry: 4,
  editEntry: 12,
  deleteEntry: 4,
  renameFood: 2,
  startRepeat: 1,
  stopRepeat: 1,
  catchUpRepeats: 3,
  changeClock: 3,
  passDays: 3,
  purgeDevice: 1,
  backUpServer: 1,
  restoreServer: 1,
  deliverDelayedRequests: 1,
};

export type CommandName = keyof typeof COMMAND_WEIGHTS;

export interface Command {
  name: CommandName;
  deviceIndex: number;
  /** Selects the entry, the failing request or statement, the clock error or the number of days. */
  choice: number;
}

export function selectItem<Item>(items: readonly Item[], choice: number): Item | undefined {
  return items[choice % items.length];
}

export const selectClockError = (choice: number) => selectItem(CLOCK_ERRORS_MS, choice) ?? 0;

const commandArbitrary = fc.record<Command>({
  name: fc.oneof(
    ...Object.entries(COMMAND_WEIGHTS).map(([name, weight]) => ({
      weight,
      arbitrary: fc.constant(name as CommandName),
    }))
  ),
  deviceIndex: fc.constantFrom(...DEVICE_INDEXES),
  choice: fc.nat(119),
});

export function repeatOnEachDevice(name: CommandName, choice = 0): Command[] {
  return DEVICE_INDEXES.map((deviceIndex) => ({ name, deviceIndex, choice }));
}

/** Every device pulls the empty account before any of them has pushed its ledger. */
const SIMULTANEOUS_FIRST_SYNC = repeatOnEachDevice('syncDelayingRequest', 1);

export const commandsArbitrary = fc
  .noBias(
    fc.tuple(fc.constantFrom([], SIMULTANEOUS_FIRST_SYNC), fc.array(commandArbitrary, { maxLength: 90, size: 'max' }))
  )
  .map((commandLists) => [...repeatOnEachDevice('addEntry'), ...commandLists.flat()]);
