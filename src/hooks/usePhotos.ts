import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fromByteArray } from 'base64-js';

import { findAttachmentBytes } from '@/db/queries/attachments';
import { pickPhoto, type Photo, type PhotoPurpose, type PhotoSource } from '@/src/services/photos';

import { useDatabaseContext } from './useDatabase';

export interface PhotoPicker {
  pickPhoto: (source: PhotoSource) => void;
  isPending: boolean;
  isCameraDenied: boolean;
  /** The picker failed, or the file is not an image that the device can decode. */
  isError: boolean;
}

export function usePhotoPicker(purpose: PhotoPurpose, onPicked: (photo: Photo) => void): PhotoPicker {
  const { mutate, data, isPending, isError } = useMutation({
    mutationFn: (source: PhotoSource) => pickPhoto(source, purpose),
    onSuccess: (result) => {
      if (result.status === 'picked') onPicked(result.photo);
    },
    gcTime: 0,
  });
  return { pickPhoto: mutate, isPending, isCameraDenied: data?.status === 'cameraDenied', isError };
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
