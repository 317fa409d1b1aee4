import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';

/** Opens the platform's picker from the field named `fieldName`, and selects `date`. */
export async function pickDateTime(fieldName: RegExp, date: Date) {
  await userEvent.press(await screen.findByRole('button', { name: fieldName }));

  if (Platform.OS === 'android') {
    const [{ onChange }] = jest.mocked(DateTimePickerAndroid.open).mock.lastCall;
    await act(async () => onChange({ type: 'set' }, date));
    return;
  }
  const doneButton = await screen.findByRole('button', { name: 'Done' });
  await act(async () => screen.UNSAFE_getByType(DateTimePicker).props.onChange({ type: 'set' }, date));
  await userEvent.press(doneButton);
}
