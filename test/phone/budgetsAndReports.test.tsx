import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Snackbar } from 'react-native-snackbar';

import { DEFAULT_CATEGORY_KEYS } from '@/core/defaultCategories';
import { FREE_ENTITLEMENT } from '@/core/plans';
import { deriveCategoryId } from '@/core/records/derivedIds';
import * as budgetQueries from '@/db/queries/budgets';
import { createLedger } from '@/db/queries/ledgers';
import * as reportQueries from '@/db/queries/reports';
import type { Writer } from '@/db/write/writer';
import { useEntitlementStore } from '@/src/store/entitlementStore';
import { usePreferencesStore } from '@/src/store/preferencesStore';
import { buildEntry } from '@/test/support/testDevice';

import { renderApp } from './support/renderApp';

function saveFoodLimit(writer: Writer, ledgerId: string) {
  const categoryId = deriveCategoryId(ledgerId, 'food');
  return budgetQueries.saveLimit(writer, { ledgerId, month: '2026-02', categoryId, limitMinor: 20_000 });
}

/** Saves 70.00 in the first expense category, 60.00 in the second, and so on. */
function saveSevenExpenses(writer: Writer, ledgerId: string) {
  const entries = DEFAULT_CATEGORY_KEYS.slice(0, 7).map((key, index) =>
    buildEntry(ledgerId, { categoryId: deriveCategoryId(ledgerId, key), amountMinor: 7000 - 1000 * index })
  );
  return writer.saveRecords('entry', entries);
}

async function saveFoodExpense(amount: string) {
  fireEvent.changeText(await screen.findByLabelText('Amount'), amount);
  await userEvent.press(await screen.findByRole('radio', { name: 'Food' }));
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));
}

function expectSnackbar(text: string) {
  return waitFor(() => expect(Snackbar.show).toHaveBeenLastCalledWith(expect.objectContaining({ text })));
}

describe('Budgets', () => {
  test('saves a category limit and shows its progress', async () => {
    await renderApp({ initialUrl: '/budgets', seedData: saveSevenExpenses });

    await userEvent.press(await screen.findByRole('button', { name: /^Set a limit for Food/ }));
    fireEvent.changeText(screen.getByLabelText('Monthly limit'), '100');
    await userEvent.press(screen.getByRole('button', { name: 'Save' }));

    expect(await screen.findByRole('progressbar', { name: 'Food' })).toHaveAccessibilityValue({ now: 70 });
    expect(screen.getByText('$30.00 left')).toBeOnTheScreen();
  });

  test('asks before it discards a typed limit', async () => {
    await renderApp({ initialUrl: '/budgets' });
    await userEvent.press(await screen.findByRole('button', { name: 'Set a budget' }));
    await userEvent.type(screen.getByLabelText('Monthly limit'), '9');

    await userEvent.press(screen.getByRole('button', { name: 'Close' }));
    await userEvent.press(screen.getByRole('button', { name: 'Keep editing' }));

    expect(screen.getByLabelText('Monthly limit')).toHaveDisplayValue('9');
  });

  test('closes the limit sheet and disables editing when the ledger becomes read-only', async () => {
    async function selectSecondLedger(writer: Writer) {
      usePreferencesStore.setState({ selectedLedgerId: await createLedger(writer, { name: 'Trip', currency: 'EUR' }) });
    }
    await renderApp({ initialUrl: '/budgets', isVip: true, seedData: selectSecondLedger });
    await userEvent.press(await screen.findByRole('button', { name: 'Set a budget' }));

    await act(async () => useEntitlementStore.setState(FREE_ENTITLEMENT));

    expect(screen.queryByLabelText('Monthly limit')).toBeNull();
    expect(screen.getByRole('button', { name: 'Unlock with VIP' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Set a budget' })).toBeDisabled();
    expect(screen.queryByRole('button', { name: /^Set a limit for Food/ })).toBeNull();
  });
});

describe('the budget banner', () => {
  test('is the native snackbar', async () => {
    await renderApp({ initialUrl: '/entry/new', seedData: saveFoodLimit });
    await saveFoodExpense('184');
    await expectSnackbar("Food is at 92% of this month's limit.");
  });

  test('names a month that is not the current one', async () => {
    await renderApp({ initialUrl: '/entry/new?day=2026-02-10', seedData: saveFoodLimit });
    await saveFoodExpense('200.01');
    await expectSnackbar('Food is at 101% of the limit for February 2026.');
  });

  test('does not present its own failure as a failed save', async () => {
    const error = new Error('disk I/O error');
    jest.spyOn(budgetQueries, 'listBudgetAlerts').mockRejectedValueOnce(error);
    const logError = jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
    await renderApp({ initialUrl: '/entry/new', seedData: saveFoodLimit });

    await saveFoodExpense('184');

    expect(await screen.findByText('$184.00 of $200.00')).toBeOnTheScreen();
    expect(logError).toHaveBeenCalledWith(error);
    expect(Snackbar.show).not.toHaveBeenCalled();
  });
});

describe('Reports', () => {
  test('groups the categories after the top five in one slice that expands', async () => {
    await renderApp({ initialUrl: '/reports', seedData: saveSevenExpenses });
    await screen.findByRole('img', { name: /Bills \$30\.00; 2 others \$30\.00$/ });
    expect(screen.queryByText('Entertainment')).toBeNull();

    await userEvent.press(screen.getByRole('button', { name: /2 others/ }));

    expect(screen.getByText('Entertainment')).toBeOnTheScreen();
  });

  test('draws the trend after its container is measured', async () => {
    await renderApp({ initialUrl: '/reports', seedData: saveSevenExpenses });
    const chart = await screen.findByRole('img', { name: /^Expenses, added up day by day.*\$280\.00$/ });

    fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 320 } } });

    expect(screen.getByText('300', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test('does not reload after a save while its tab is hidden', async () => {
    await renderApp({ initialUrl: '/reports' });
    await screen.findByText('Nothing recorded in this period.');
    const loadReport = jest.spyOn(reportQueries, 'loadReport');

    await userEvent.press(screen.getByRole('tab', { name: 'Home' }));
    await act(async () => router.navigate('/entry/new'));
    await saveFoodExpense('184');
    await screen.findByText('$184.00 spent this month');
    expect(loadReport).not.toHaveBeenCalled();

    await userEvent.press(screen.getByRole('tab', { name: 'Reports' }));
    await screen.findByRole('img', { name: 'Expenses by category: Food $184.00' });
    expect(loadReport).toHaveBeenCalled();
  });

  test('says that a period is empty', async () => {
    await renderApp({ initialUrl: '/reports', seedData: saveSevenExpenses });
    await userEvent.press(await screen.findByRole('button', { name: 'Previous month' }));
    expect(await screen.findByText('Nothing recorded in this period.')).toBeOnTheScreen();
  });
});
