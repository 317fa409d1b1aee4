import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import { BUNDLED_MIGRATIONS } from '@/db/bundledMigrations';
import { Database } from '@/db/database';
import type { AppServices } from '@/src/services/appServices';
import { reportError } from '@/src/services/crashReports';

import { AccountManager } from './accountManager';
import { DatabaseFiles } from './databaseFiles';
import { secureStorage } from './secureStorage';

/** In a browser, expo-sqlite has six file handles, and the journal and a temporary file each need one. */
const MAX_FILE_COUNT = Platform.OS === 'web' ? 4 : Infinity;

export function openAccountManager({ api, clock, openSqlDriver }: AppServices): Promise<AccountManager> {
  const openDatabase = async (fileName: string): Promise<Database> =>
    Database.open(await openSqlDriver(fileName), BUNDLED_MIGRATIONS);
  const files = new DatabaseFiles(AsyncStorage, openDatabase, MAX_FILE_COUNT);
  return AccountManager.open({ api, clock, files, secureStorage, reportError });
}
