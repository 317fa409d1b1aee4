import path from 'node:path';

import { expect } from 'vitest';

import { createLedger } from '@/db/queries/ledgers';
import { purgeDeletedRecords } from '@/db/sync/purge';
import { findSyncState } from '@/db/sync/state';
import { DAY_MS, MINUTE_MS } from '@/server/durations';
import { hasErrorCode } from '@/src/services/api/requestError';
import type { SignedInClient } from '@/test/support/apiClient';
import { syncDevice, type Interceptor } from '@/test/support/syncDevice';
import type { TestServer } from '@/test/support/testServer';

import {
  DEVICE_INDEXES,
  repeatOnEachDevice,
  selectClockError,
  selectItem,
  type Command,
  type CommandName,
} from './commands';
import { createSimulatedDevice, type SimulatedDevice } from './simulatedDevice';
import { createUserActions, readVisibleValues } from './userActions';
import { WriteLog } from './writeLog';

/** A sync has a pull, a push and another pull. */
const REQUESTS_PER_SYNC = 3;
const PASSED_DAY_COUNTS = [1, 31, 45];

/** Corrects the clocks, and syncs until the merges and occurrences that one round causes have reached every device. */
const SETTLING_COMMANDS = (['changeClock', 'sync', 'sync', 'catchUpRepeats', 'sync', 'sync'] as const).flatMap((name) =>
  repeatOnEachDevice(name)
);

/** Fails one request of a sync, after passing its `send` function to `handleRequest`. */
function failRequest(choice: number, handleRequest: (send: () => Promise<Response>) => unknown): Interceptor {
  let requestCount = 0;
  return async (_, send) => {
    requestCount += 1;
    if (requestCount <= choice % REQUESTS_PER_SYNC) return send();
    await handleRequest(send);
    throw new TypeError('Network request failed');
  };
}

async function readDeviceState({ database }: SimulatedDevice) {
  return {
    clockMeasuredAt: (await findSyncState(database.db))?.clockMeasuredAt ?? 0,
    visibleValues: await readVisibleValues(database),
  };
}

/** Onboards each device separately, runs `commands`, and then lets the devices settle without faults. */
export async function runSimulation(
  server: TestServer,
  session: SignedInClient,
  directory: string,
  commands: Command[]
) {
  const writeLog = new WriteLog();
  const delayedRequests: (() => Promise<Response>)[] = [];
  let serverBackup = await server.createBackup();
  const devices = await Promise.all(
    DEVICE_INDEXES.map((index) => createSimulatedDevice(index, path.join(directory, `${index}.db`), server.clock))
  );
  for (const device of devices)
    await device.write((writer) => createLedger(writer, { name: 'Personal', currency: 'USD' }));

  function runCommand(device: SimulatedDevice, command: Command) {
    const { choice } = command;
    const actions = createUserActions(command, writeLog, server.clock);
    const runSync = (intercept?: Interceptor) =>
      syncDevice(device, { url: server.url, session, intercept }).catch((error) => {
        if (!intercept || !hasErrorCode(error, 'network_error')) throw error;
      });

    const handlers: Record<CommandName, () => unknown> = {
      sync: () => runSync(),
      syncLosingResponse: () => runSync(failRequest(choice, async (send) => (await send()).text())),
      syncDelayingRequest: () => runSync(failRequest(choice, (send) => delayedRequests.push(send))),
      syncUntilKilled: () => device.runUntilKilled(choice, runSync),
      addEntry: () => device.write(actions.addEntry),
      editEntry: () => device.write(actions.editEntry),
      deleteEntry: () => device.write(actions.deleteEntry),
      renameFood: () => device.write(actions.renameFood),
      startRepeat: () => device.write(actions.startRepeat),
      stopRepeat: () => device.write(actions.stopRepeat),
      catchUpRepeats: () => device.write(actions.catchUpRepeats),
      restoreServer: () => server.restoreBackup(serverBackup),
      changeClock() {
        device.hasUnmeasuredClockChange ||= device.clockErrorMs !== selectClockError(choice);
        device.clockErrorMs = selectClockError(choice);
      },
      purgeDevice: () => device.write((writer) => purgeDeletedRecords(writer, writer.nowMs)),
      async passDays() {
        server.clock.advance(selectItem(PASSED_DAY_COUNTS, choice)! * DAY_MS);
        await server.purge();
      },
      async backUpServer() {
        serverBackup = await server.createBackup();
      },
      async deliverDelayedRequests() {
        for (const send of delayedRequests.splice(0)) await (await send()).text();
      },
    };
    return handlers[command.name]();
  }

  // Only a device's own commands change its database, so its state is read once, after each of them.
  const deviceStates = await Promise.all(devices.map(readDeviceState));
  for (const command of [...commands, ...SETTLING_COMMANDS]) {
    const device = devices[command.deviceIndex]!;
    const previousState = deviceStates[device.index]!;
    const visibleWrites = writeLog.listVisibleWrites(previousState.visibleValues);
    server.clock.advance(MINUTE_MS);
    await runCommand(device, command);
    const state = await readDeviceState(device);
    deviceStates[device.index] = state;

    if (device.hasUnmeasuredClockChange && state.clockMeasuredAt !== previousState.clockMeasuredAt) {
      writeLog.markUncertain(device.index, previousState.clockMeasuredAt, server.clock.now());
      device.hasUnmeasuredClockChange = false;
    }
    const lostWrites = writeLog.listLostWrites(state.visibleValues, visibleWrites);
    expect(lostWrites, 'no step replaces a visible edit with an earlier one').toEqual([]);
  }
  return { devices, writeLog };
}
