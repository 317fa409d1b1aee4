import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fromByteArray } from 'base64-js';

import { findAttachmentBytes } from '@/db/queries/attachments';
import {
  pickPhoto,
  recoverPhoto,
  type Photo,
  type PhotoPurpose,
  type PhotoSource,
  type PickPhotoResult,
} from '@/src/services/photos';

import { useDatabaseContext } from './useDatabase';

export interface PhotoPicker {
  pickPhoto: (source: PhotoSource) => void;
  /** Completes a pick that Android interrupted. */
  recoverPhoto: () => void;
  isPending: boolean;
  isCameraDenied: boolean;
  /** The picker failed, or the file is not an image that the device can decode. */
  isError: boolean;
}

interface PhotoPickerCallbacks {
  onStart: () => void;
  onPicked: (photo: Photo) => void;
  /** Called after any outcome, also if the screen has closed. */
  onSettled: () => void;
}

export function usePhotoPicker(
  purpose: PhotoPurpose,
  { onStart, onPicked, onSettled }: PhotoPickerCallbacks
): PhotoPicker {
  const { mutate, data, isPending, isError } = useMutation({
    mutationFn: (getPhoto: () => Promise<PickPhotoResult>) => getPhoto(),
    onMutate: onStart,
    onSuccess: (result) => {
      if (result.status === 'picked') onPicked(result.photo);
    },
    onSettled,
    gcTime: 0,
  });
  return {
    pickPhoto: (source) => mutate(() => pickPhoto(source, purpose)),
    recoverPhoto: () => mutate(() => recoverPhoto(purpose)),
    isPending,
    isCameraDenied: data?.status === 'cameraDenied',
    isError,
  };
}

/** A stored photo as a data URI, or null until sync has downloaded it. It is not cached after its last use. */
export function useStoredPhotoUri(attachmentKey: string): UseQueryResult<string | null> {
  const { database } = useDatabaseContext();
  return useQuery({
    queryKey: ['photo', attachmentKey],
    queryFn: async () => {
      const bytes = await findAttachmentBytes(database.db, attachmentKey);
      return bytes && `data:image/jpeg;base64,${fromByteArray(bytes)}`;
    },
    meta: { topics: ['attachment'] },
    gcTime: 0,
  });
}
