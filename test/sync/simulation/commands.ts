import fc from 'fast-check';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/server/durations';

export const DEVICE_COUNT = 3;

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
  passDays: 2,
  purge: 2,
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
  deviceIndex: fc.nat(DEVICE_COUNT - 1),
  choice: fc.nat(119),
});

export const commandsArbitrary = fc.noBias(fc.array(commandArbitrary, { maxLength: 90, size: 'max' }));
