import { z } from 'zod';

import type { Database } from '@/db/database';
import type { DatabaseOwner } from '@/db/sync/ownership';
import { findSyncState } from '@/db/sync/state';

import { readJsonItem, type KeyValueStorage } from './keyValueStorage';

const REGISTRY_KEY = 'dreamward.databaseFiles';

const registrySchema = z.object({ activeIndex: z.int(), fileCount: z.int() });

type Registry = z.output<typeof registrySchema>;

export class FileLimitError extends Error {
  override readonly name = 'FileLimitError';

  constructor(maxFileCount: number) {
    super(`all ${maxFileCount} database files belong to other accounts`);
  }
}

interface DatabaseFile {
  index: number;
  /** An inactive file without an owner is empty. */
  owner: DatabaseOwner | null;
}

/**
 * The device's database files, one for each account. A file's owner is stored only inside the file, so a crash cannot
 * make the registry assign data to the wrong account.
 */
export class DatabaseFiles {
  constructor(
    private readonly storage: KeyValueStorage,
    private readonly openDatabase: (fileName: string) => Promise<Database>,
    private readonly maxFileCount = Infinity
  ) {}

  async openActiveFile(): Promise<Database> {
    return this.openFile((await this.readRegistry()).activeIndex);
  }

  /** Opens the file of `userId`, or an empty one, and makes it the file that the app opens at start. */
  async activateFileOfUser(userId: string): Promise<Database> {
    const { fileCount } = await this.readRegistry();
    const files = await this.listInactiveFiles();
    const existingFile = files.find(({ owner }) => owner?.userId === userId) ?? files.find(({ owner }) => !owner);
    const activeIndex = existingFile?.index ?? fileCount;
    if (activeIndex >= this.maxFileCount) throw new FileLimitError(this.maxFileCount);

    const database = await this.openFile(activeIndex);
    const registry: Registry = { activeIndex, fileCount: Math.max(fileCount, activeIndex + 1) };
    await this.storage.setItem(REGISTRY_KEY, JSON.stringify(registry));
    return database;
  }

  async listInactiveFiles(): Promise<DatabaseFile[]> {
    const { activeIndex, fileCount } = await this.readRegistry();
    const files: DatabaseFile[] = [];
    for (let index = 0; index < fileCount; index += 1) {
      if (index !== activeIndex)
        files.push({ index, owner: await this.runWithFile(index, ({ db }) => findSyncState(db)) });
    }
    return files;
  }

  /** Opens an inactive file for the duration of `work`. */
  async runWithFile<Result>(index: number, work: (database: Database) => Promise<Result>): Promise<Result> {
    const database = await this.openFile(index);
    try {
      return await work(database);
    } finally {
      await database.close();
    }
  }

  private openFile(index: number): Promise<Database> {
    return this.openDatabase(index === 0 ? 'dreamward.db' : `dreamward-${index}.db`);
  }

  private async readRegistry(): Promise<Registry> {
    return (await readJsonItem(this.storage, REGISTRY_KEY, registrySchema)) ?? { activeIndex: 0, fileCount: 1 };
  }
}
