import * as fc from 'fast-check';
import { expect, it } from 'vitest';

import { compareVersions, type RecordVersion } from '@/core/records/versions';

const DATA = { ledgerId: 'ledger', type: 'expense', name: 'Food', icon: 'cart', archived: false };
const VERSION: RecordVersion = { kind: 'category', id: 'category', updatedAt: 5, deletedAt: null, data: DATA };
const TOMBSTONE = { ...VERSION, deletedAt: 5 };

it('prefers a later edit to a deletion', () => {
  expect(compareVersions({ ...VERSION, updatedAt: 6 }, TOMBSTONE)).toBeGreaterThan(0);
});

it('prefers a deletion on a tie', () => {
  expect(compareVersions(TOMBSTONE, VERSION)).toBeGreaterThan(0);
});

it('prefers a purged tombstone to the same tombstone with content', () => {
  expect(compareVersions({ ...TOMBSTONE, data: null }, TOMBSTONE)).toBeGreaterThan(0);
});

it.each([
  ['key order', Object.fromEntries(Object.entries(DATA).reverse())],
  ['unknown fields', { ...DATA, color: 'red' }],
  ['explicit defaults', { ...DATA, defaultKey: null }],
])('ignores %s', (_description, data) => {
  expect(compareVersions({ ...VERSION, data }, VERSION)).toBe(0);
});

it('selects the same winner in any order of arrival', () => {
  const versionArbitrary = fc
    .tuple(fc.nat(1), fc.constantFrom('live', 'deleted', 'purged'), fc.constantFrom('a', 'B', 'é', '🍜'))
    .map(([updatedAt, state, name]) => ({
      ...VERSION,
      updatedAt,
      deletedAt: state === 'live' ? null : updatedAt,
      data: state === 'purged' ? null : { ...DATA, name },
    }));
  const selectWinner = (versions: RecordVersion[]) =>
    versions.reduce((winner, version) => (compareVersions(version, winner) > 0 ? version : winner));

  fc.assert(
    fc.property(fc.array(versionArbitrary, { minLength: 2 }), (versions) => {
      expect(selectWinner(versions)).toEqual(selectWinner([...versions].reverse()));
    }),
    { seed: 1, numRuns: 500 }
  );
});
