import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { listRecentEntries } from '@/db/queries/entries';
import { buildEntry } from '@/test/support/testDevice';

import { pressButton } from './pressButton';
import { renderApp } from './renderApp';

export async function fillEditor() {
  await userEvent.type(await screen.findByLabelText('Amount'), '12.5');
  await userEvent.press(await screen.findByRole('radio', { name: 'Food' }));
}

export async function openFilledEditor(options = {}) {
  const app = await renderApp({ initialUrl: '/entry/new', ...options });
  await fillEditor();
  return app;
}

export function renderWithEntry(initialUrl, overrides = {}) {
  const seedData = (writer, ledgerId) =>
    writer.saveRecords('entry', [buildEntry(ledgerId, { id: 'lunch', note: 'Lunch', ...overrides })]);
  return renderApp({ initialUrl, seedData });
}

export async function waitForEditorToClose() {
  await waitFor(() => expect(screen.queryByLabelText('Amount')).not.toBeOnTheScreen());
}

export async function saveEntry({ db, ledgerId }) {
  await pressButton('Save');
  await waitForEditorToClose();
  return listRecentEntries(db, ledgerId);
}
