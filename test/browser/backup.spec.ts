import { completeOnboarding, expectAccessible, openTab, pressButton } from './support/app';
import { getEntryRows, logEntry } from './support/entries';
import { expect, test } from './support/fixtures';
import { downloadFile, openSetting } from './support/settings';

async function chooseBackupFile(page, filePath: string) {
  await openSetting(page, 'Backup and restore');
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, 'Choose a backup file'),
  ]);
  await fileChooser.setFiles(filePath);
}

async function createBackupWithEntry(page, note: string) {
  await logEntry(page, { amount: '12', note });
  await openSetting(page, 'Backup and restore');
  const { filePath } = await downloadFile(page, 'Create backup');
  await pressButton(page, 'Back');
  return filePath;
}

async function confirmRestore(page) {
  await pressButton(page, 'Restore backup');
  await pressButton(page, 'Done');
}

test.beforeEach(({ page }) => completeOnboarding(page));

test('a new phone restores a backup into one ledger with the entries of both', async ({ page, openDevice }) => {
  const filePath = await createBackupWithEntry(page, 'From the old phone');
  const newPhone = await openDevice();
  await completeOnboarding(newPhone);
  await logEntry(newPhone, { amount: '5', note: 'From the new phone' });

  await chooseBackupFile(newPhone, filePath);
  await expect(newPhone.getByText('USD · 1 entry')).toBeVisible();
  await confirmRestore(newPhone);

  await expect(getEntryRows(newPhone, 'From the old phone')).toBeVisible();
  await expect(getEntryRows(newPhone, 'From the new phone')).toContainText('Food');
  await pressButton(newPhone, 'Ledger: Personal');
  await expect(newPhone.getByRole('dialog').getByRole('radio')).toHaveCount(1);
});

test('a restore brings back a deleted entry on request', async ({ page }) => {
  const filePath = await createBackupWithEntry(page, 'Concert');
  await openTab(page, 'Home');
  await getEntryRows(page, 'Concert').click();
  await pressButton(page, /^Delete/);
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();

  await chooseBackupFile(page, filePath);
  await page.getByRole('switch', { name: 'Bring back deleted items' }).check();
  await expectAccessible(page);
  await confirmRestore(page);

  await expect(getEntryRows(page, 'Concert')).toBeVisible();
});

test('a file that is not a backup is refused with the reason', async ({ page }) => {
  await chooseBackupFile(page, 'test/fixtures/receipt.jpg');

  await expect(page.getByRole('alert')).toContainText("This file isn't a Dreamward backup.");
  await expectAccessible(page);
});
