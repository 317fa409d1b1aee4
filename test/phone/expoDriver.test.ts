import { Platform } from 'react-native';

import { openExpoDriver } from '@/db/expoDriver';

const mockNativeCalls = [];

jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: async () => ({
    async prepareAsync(sql) {
      mockNativeCalls.push(`prepare ${sql}`);
      const getAllAsync = async () => mockNativeCalls.push(`read ${sql}`);
      return { executeForRawResultAsync: async () => ({ getAllAsync }) };
    },
  }),
}));

test('statements run one at a time on Android, and overlap on iOS', async () => {
  const driver = await openExpoDriver('test.db');

  await Promise.all([driver.executeStatement('first', []), driver.executeStatement('second', [])]);

  expect(mockNativeCalls).toEqual(
    Platform.select({
      android: ['prepare first', 'read first', 'prepare second', 'read second'],
      ios: ['prepare first', 'prepare second', 'read first', 'read second'],
    })
  );
});
