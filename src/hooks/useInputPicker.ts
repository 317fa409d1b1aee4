import { useMutation } from '@tanstack/react-query';

import type { PhotoSource } from '@/src/services/photos';
import { pickDocumentInput, pickPhotoInput, type PickedInput, type PickResult } from '@/src/services/smart/pickInput';

export type PickerStatus = PickResult['status'] | 'idle' | 'failed';

export interface InputPicker {
  pickPhoto: (source: PhotoSource) => void;
  pickDocument: (mimeTypes: string[]) => void;
  isPending: boolean;
  /** The outcome of the last pick. */
  status: PickerStatus;
}

export function useInputPicker(onPicked: (input: PickedInput) => void): InputPicker {
  const { mutate, data, isPending, isError } = useMutation({
    mutationFn: (openPicker: () => Promise<PickResult>) => openPicker(),
    gcTime: 0,
  });

  // A callback that is passed to `mutate` does not run after the screen has closed.
  function onSuccess(result: PickResult): void {
    if (result.status === 'picked') onPicked(result.input);
  }

  return {
    pickPhoto: (source) => mutate(() => pickPhotoInput(source), { onSuccess }),
    pickDocument: (mimeTypes) => mutate(() => pickDocumentInput(mimeTypes), { onSuccess }),
    isPending,
    status: isError ? 'failed' : (data?.status ?? 'idle'),
  };
}
