import { useMutation } from '@tanstack/react-query';

import { pickInput, type PickedInput, type PickerTarget, type PickResult } from '@/src/services/smart/pickInput';

export type PickerStatus = PickResult['status'] | 'idle' | 'failed';

export interface InputPicker {
  openPicker: (target: PickerTarget) => void;
  isPending: boolean;
  /** The outcome of the last pick. */
  status: PickerStatus;
}

/** `onFailed` is called when a pick gives no input for any reason other than the user's cancellation. */
export function useInputPicker(onPicked: (input: PickedInput) => void, onFailed: () => void): InputPicker {
  const { mutate, data, isPending, isError } = useMutation({ mutationFn: pickInput, gcTime: 0 });

  // A callback that is passed to `mutate` does not run after the screen has closed.
  function onSuccess(result: PickResult): void {
    if (result.status === 'picked') onPicked(result.input);
    else if (result.status !== 'canceled') onFailed();
  }

  return {
    openPicker: (target) => mutate(target, { onSuccess, onError: onFailed }),
    isPending,
    status: isError ? 'failed' : (data?.status ?? 'idle'),
  };
}
