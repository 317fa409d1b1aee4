import { beforeEach, expect, test } from 'vitest';

import { deriveCategoryId } from '@/core/records/derivedIds';
import { updateCategory } from '@/db/queries/categories';
import { setDraftCategory } from '@/db/queries/draftActions';
import { findEditableDraft } from '@/db/queries/draftReview';
import { importDrafts } from '@/test/support/draftDevice';
import { buildEntry, createOnboardedDevice } from '@/test/support/testDevice';

let device: Awaited<ReturnType<typeof createOnboardedDevice>>;

beforeEach(async () => {
  device = await createOnboardedDevice();
});

const getCategoryId = (key: string) => deriveCategoryId(device.ledgerId, key);

async function saveEntry(note: string, categoryKey: string) {
  device.state.nowMs += 1000;
  await device.write((writer) =>
    writer.saveRecords('entry', [buildEntry(device.ledgerId, { note, categoryId: getCategoryId(categoryKey) })])
  );
}

function archiveCategory(key: string) {
  return device.write((writer) => updateCategory(writer, { id: getCategoryId(key), archived: true }));
}

async function suggestCategory(draft) {
  const [row] = await (await importDrafts(device, [draft])).listRows();
  return row.draft.categoryId;
}

test.each([
  ['Blue Kettle', 'BLUE KETTLE #0423 PORTLAND OR'],
  ['BLUE KETTLE #12 SALEM', 'POS PURCHASE BLUE KETTLE #99 PORTLAND'],
  ['Café Rémy', 'SQ *CAFE REMY'],
  ["Nico's", 'NICOS PIZZA BAR'],
  ['MEGAMART MKTP*2K4L89XY3', 'MEGAMART MKTP*RT7PQ1ZZ0'],
  ['Frischo0423', 'Kartenzahlung FRISCHO 77'],
  ['青山咖啡12号店', '青山咖啡308号店'],
  ['O2', 'o2'],
])('the choice for "%s" is suggested for "%s", ahead of the keyword category', async (note, merchant) => {
  await saveEntry(note, 'travel');

  expect(await suggestCategory({ merchant, categoryKey: 'food' })).toBe(getCategoryId('travel'));
});

test.each([
  ['City Parking', 'City Bakery'],
  ['PAYPAL *GAMESHOP', 'PAYPAL *FARMBOX'],
  ['Card payment 1234 Cinema', 'Card payment 1234 Grocer'],
  ['🎉', ''],
])('the choice for "%s" is not suggested for "%s"', async (note, merchant) => {
  await saveEntry(note, 'travel');

  expect(await suggestCategory({ merchant, categoryKey: 'food' })).toBe(getCategoryId('food'));
});

test('the latest choice wins', async () => {
  await saveEntry('Corner Bakery', 'food');
  await saveEntry('Corner Bakery', 'food');
  await saveEntry('Corner Bakery', 'shopping');

  expect(await suggestCategory({})).toBe(getCategoryId('shopping'));
});

test('an archived choice gives way to the earlier one', async () => {
  await saveEntry('Corner Bakery', 'travel');
  await saveEntry('Corner Bakery', 'shopping');
  await archiveCategory('shopping');

  expect(await suggestCategory({})).toBe(getCategoryId('travel'));
});

test('an archived keyword category gives way to Other', async () => {
  await archiveCategory('food');

  expect(await suggestCategory({ categoryKey: 'food' })).toBe(getCategoryId('otherExpense'));
});

test('income never gets an expense category', async () => {
  await saveEntry('Corner Bakery', 'food');

  expect(await suggestCategory({ type: 'income', categoryKey: 'food' })).toBe(getCategoryId('otherIncome'));
});

test('a draft whose category is archived later cannot be saved', async () => {
  const batch = await importDrafts(device, [{ categoryKey: 'food' }]);

  await archiveCategory('food');

  expect(await batch.listRows()).toMatchObject([{ blocker: 'missingCategory', isSelected: false }]);
});

test('setting the category of many drafts skips those of the other type', async () => {
  const { batchId, listIds, listRows } = await importDrafts(device, [{}, { type: 'income' }, {}]);
  const draftIds = await listIds();

  await device.write((writer) => setDraftCategory(writer, { batchId, draftIds, categoryId: getCategoryId('travel') }));

  expect((await listRows()).map(({ draft }) => draft.categoryId)).toEqual(
    ['travel', 'otherIncome', 'travel'].map(getCategoryId)
  );
});

test('the editor is given the other drafts of the same merchant and type', async () => {
  const batch = await importDrafts(device, [
    { merchant: 'ACME #1 SALEM' },
    { merchant: 'Acme #22 Bend' },
    { merchant: 'Acme', type: 'income' },
    {},
  ]);
  const [firstId, secondId] = await batch.listIds();

  expect(await findEditableDraft(device.db, device.ledgerId, firstId)).toMatchObject({ sameMerchantIds: [secondId] });
});
