import { screen, userEvent } from '@testing-library/react-native';

import { listLedgers } from '@/db/queries/ledgers';
import { openNodeDriver } from '@/test/support/nodeDriver';

import { renderApp } from './support/renderApp';

test('onboarding creates the Personal ledger in the currency of the device', async () => {
  const { db } = await renderApp({ isOnboarded: false });

  await userEvent.press(await screen.findByRole('button', { name: 'Get started' }));
  await userEvent.press(await screen.findByRole('button', { name: 'Continue' }));
  await screen.findByRole('button', { name: 'Create your first goal' });

  expect(await listLedgers(db)).toMatchObject([{ name: 'Personal', currency: 'USD', isDefault: true }]);
});

test('a database that fails to open shows the recovery screen, which can retry', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
  const openSqlDriver = jest.fn(async () => openNodeDriver()).mockRejectedValueOnce(new Error('disk I/O error'));
  await renderApp({ services: { openSqlDriver } });

  await screen.findByText("Your data couldn't be opened");
  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByRole('button', { name: 'Get started' })).toBeOnTheScreen();
});

test('a database from a newer version asks for an update', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
  const driver = openNodeDriver();
  await driver.executeScript('pragma user_version = 1000');

  await renderApp({ services: { openSqlDriver: async () => driver } });

  expect(await screen.findByText('Update Dreamward to continue')).toBeOnTheScreen();
});

test('a screen that throws is replaced by the recovery screen', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const SettingsExtension = () => {
    throw new Error('simulated render error');
  };

  await renderApp({ initialUrl: '/settings', services: { SettingsExtension } });

  expect(await screen.findByText('Everything you saved is still on this device.')).toBeOnTheScreen();
  consoleError.mockRestore();
});
