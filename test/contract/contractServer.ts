import type { TestServer } from '@/test/support/testServer';

/** The members that the real and the fake server have in common. */
export type ContractServer = Pick<
  TestServer,
  'clock' | 'client' | 'readCode' | 'signIn' | 'createUser' | 'createProof' | 'purge' | 'createBackup' | 'restoreBackup'
>;

/** The server's time at the start of each test. */
export const NOW_MS = Date.parse('2026-03-10T12:00:00Z');
