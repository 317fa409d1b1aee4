import { screen, userEvent } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { buildEntry } from '@/test/support/testDevice';

import { renderApp } from './support/renderApp';

function setFontScale(fontScale: number) {
  Dimensions.set({ window: { width: 320, height: 640, scale: 2, fontScale } });
}

test.each([
  { fontScale: 1, lineCount: 1 },
  { fontScale: 2, lineCount: 2 },
])("an entry's note has $lineCount line(s) at font scale $fontScale", async ({ fontScale, lineCount }) => {
  setFontScale(fontScale);
  await renderApp({
    seedData: (writer, ledgerId) => writer.saveRecords('entry', [buildEntry(ledgerId, { note: 'Coffee and a roll' })]),
  });

  expect(await screen.findByText('Coffee and a roll')).toHaveProp('numberOfLines', lineCount);
});

test('the amount field does not scale the largest amount', async () => {
  setFontScale(2);
  await renderApp({ initialUrl: '/entry/new' });

  await userEvent.paste(await screen.findByLabelText('Amount'), '99999999.99');

  expect(screen.getByLabelText('Amount')).toHaveProp('maxFontSizeMultiplier', 1);
});
