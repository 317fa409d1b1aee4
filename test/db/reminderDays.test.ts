import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import { toOffsetDateTime } from '@/core/calendar/dateTime';
import { listReminderTimes } from '@/core/reminderTimes';
import { createLedger } from '@/db/queries/ledgers';
import { listLoggedDays } from '@/db/queries/loggedDays';
import { buildEntry, createOnboardedDevice, VIP_ENTITLEMENT } from '@/test/support/testDevice';

describe('reminder times', () => {
  beforeEach(() => {
    vi.stubEnv('TZ', 'Europe/Berlin');
  });
  afterEach(() => vi.unstubAllEnvs());

  function listLocalTimes(now, loggedDays = []) {
    return listReminderTimes('20:00', loggedDays, Date.parse(now)).map(toOffsetDateTime);
  }

  test('keep the local time across a daylight saving change', () => {
    expect(listLocalTimes('2026-03-28T09:00:00+01:00').slice(0, 2)).toEqual([
      '2026-03-28T20:00:00+01:00',
      '2026-03-29T20:00:00+02:00',
    ]);
  });

  test("start tomorrow once today's time has passed", () => {
    expect(listLocalTimes('2026-03-10T20:00:00+01:00')[0]).toBe('2026-03-11T20:00:00+01:00');
  });

  test('skip a logged day', () => {
    expect(listLocalTimes('2026-03-10T09:00:00+01:00', ['2026-03-10'])[0]).toBe('2026-03-11T20:00:00+01:00');
  });
});

describe('logged days', () => {
  const occurredAt = '2026-03-15T09:00:00+01:00';
  let device;

  beforeEach(async () => {
    device = await createOnboardedDevice();
  });

  test('include an entry of any ledger', async () => {
    device.state.entitlement = VIP_ENTITLEMENT;
    const ledgerId = await device.write((writer) => createLedger(writer, { name: 'Work', currency: 'EUR' }));
    await device.write((writer) => writer.saveRecords('entry', [buildEntry(ledgerId, { occurredAt })]));

    expect(await listLoggedDays(device.db, '2026-03-15')).toEqual(['2026-03-15']);
  });

  test.each([
    ['generated', { isAutomatic: true }],
    ['deleted', { deletedAt: 1 }],
  ])('exclude a %s entry', async (_, overrides) => {
    await device.write((writer) =>
      writer.saveRecords('entry', [buildEntry(device.ledgerId, { occurredAt, ...overrides })])
    );

    expect(await listLoggedDays(device.db, '2026-03-15')).toEqual([]);
  });
});
