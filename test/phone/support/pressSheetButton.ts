import { act, screen, waitFor } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';

import { pressButton } from './pressButton';

function findVisibleModal() {
  return screen.UNSAFE_queryAllByType(Modal).find(({ props }) => props.visible);
}

/** Presses a button that closes its sheet. On iOS the native modal then reports that it has disappeared. */
export async function pressSheetButton(name) {
  const modal = findVisibleModal();
  await pressButton(name);
  await waitFor(() => expect(findVisibleModal() === modal).toBe(false));
  if (Platform.OS === 'ios') await act(async () => modal.props.onDismiss());
}
