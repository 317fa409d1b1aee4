// Runs the dev server on a temporary database for the duration of the browser tests.
import closeWithGrace from 'close-with-grace';

import { startDevServer } from '@/dev/server/startDevServer';
import { reservePostgresDatabase } from '@/test/support/postgresDatabase';

import { API_URL } from './urls';

const database = reservePostgresDatabase();
const serverStart = startDevServer({ PORT: new URL(API_URL).port, DATABASE_URL: database.url });

closeWithGrace(async ({ err }) => {
  if (err) console.error(err);
  await (await serverStart).close();
  await database.drop();
});
