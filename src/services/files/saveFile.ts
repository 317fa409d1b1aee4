import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { showActionError } from '../actionErrors';

import type { ContentWriter, FileDescription } from './files.types';

/** The receiving app can still be reading after the share sheet closes, so a file is kept until the next export. */
function createEmptyExportDirectory(): Directory {
  const directory = new Directory(Paths.cache, 'exports');
  if (directory.exists) directory.delete();
  directory.create();
  return directory;
}

/** Writes the file to the cache one chunk at a time, then opens the share sheet. */
export async function saveFile<Result>(
  { fileName, mimeType }: FileDescription,
  writeContent: ContentWriter<Result>
): Promise<Result> {
  const file = new File(createEmptyExportDirectory(), fileName);
  file.create();
  const handle = file.open();
  const result = await writeContent((chunk) => handle.writeBytes(chunk)).finally(() => handle.close());
  // Not awaited: on iOS the promise does not settle if the user selects a destination and then cancels there.
  shareAsync(file.uri, { mimeType }).catch(showActionError);
  return result;
}
