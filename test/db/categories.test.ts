import { beforeEach, expect, test } from 'vitest';

import { createSchedule } from '@/core/repeats';
import {
  CategoryInUseError,
  countCategoryUsage,
  createCategory,
  deleteCategory,
  listCategories,
  updateCategory,
} from '@/db/queries/categories';
import { buildEntry, createOnboardedDevice } from '@/test/support/testDevice';

let device;
let ledgerId;
let categoryId;

beforeEach(async () => {
  device = await createOnboardedDevice();
  ledgerId = device.ledgerId;
  categoryId = await device.write((writer) =>
    createCategory(writer, { ledgerId, type: 'expense', name: 'Pets', icon: 'paw-outline' })
  );
});

async function findCategory() {
  return (await listCategories(device.db, ledgerId)).find(({ id }) => id === categoryId);
}

function addEntry(overrides = {}) {
  return device.write((writer) => writer.saveRecords('entry', [buildEntry(ledgerId, { categoryId, ...overrides })]));
}

function requestDeletion() {
  return device.write((writer) => deleteCategory(writer, { id: categoryId, ledgerId }));
}

test('a category without entries can be deleted', async () => {
  await addEntry({ deletedAt: 1 });

  await requestDeletion();

  expect(await findCategory()).toBeUndefined();
});

test('a category with an entry cannot be deleted', async () => {
  await addEntry();

  await expect(requestDeletion()).rejects.toThrow(CategoryInUseError);
});

test('a category with a running repeat cannot be deleted', async () => {
  const entry = buildEntry(ledgerId, { categoryId });
  const rule = { ...entry, ...createSchedule(entry.occurredAt, { frequency: 'weekly', endDay: null }) };
  await device.write((writer) => writer.saveRecords('repeatRule', [rule]));

  await expect(requestDeletion()).rejects.toThrow(CategoryInUseError);
});

test('a deleted category that received an entry by sync can be restored', async () => {
  await requestDeletion();
  await addEntry();

  await device.write((writer) => updateCategory(writer, { id: categoryId, archived: false }));

  expect(await findCategory()).toMatchObject({ name: 'Pets', archived: false });
});

test('usage counts the undeleted entries of each category', async () => {
  for (const overrides of [{}, {}, { deletedAt: 1 }, { categoryId: 'other' }]) await addEntry(overrides);

  expect(await countCategoryUsage(device.db, ledgerId)).toEqual({ [categoryId]: 2, other: 1 });
});
