import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { Box, Chip, Field } from '@/src/components/ui';
import { useLocale } from '@/src/hooks/useLocale';
import type { PhotoPicker } from '@/src/hooks/usePhotos';

import { PermissionNotice } from './PermissionNotice';
import { PhotoSourceSheet } from './PhotoSourceSheet';
import { PhotoThumbnail, StoredPhotoThumbnail } from './PhotoThumbnail';

interface PhotoFieldProps {
  attachmentKey: string | null;
  /** The file of a photo that is picked but not saved yet. */
  unsavedUri?: string;
  picker: PhotoPicker;
  onRemove: () => void;
  disabled?: boolean;
}

export function PhotoField({ attachmentKey, unsavedUri, picker, onRemove, disabled }: PhotoFieldProps): ReactNode {
  const { t } = useLocale();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const pickLabel = t(attachmentKey ? 'photos.replace' : 'photos.add');
  const isDisabled = disabled || picker.isPending;

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetVisible(true);
  }

  return (
    <Field
      label={t('photos.label')}
      error={picker.isError ? t('photos.unreadable') : undefined}
      hint={picker.isPending ? t('photos.preparing') : undefined}
    >
      <Box row wrap gap="md">
        {attachmentKey &&
          (unsavedUri ? <PhotoThumbnail uri={unsavedUri} /> : <StoredPhotoThumbnail attachmentKey={attachmentKey} />)}
        <Box shrink gap="sm">
          <Chip role="button" icon="camera-outline" label={pickLabel} disabled={isDisabled} onPress={openSheet} />
          {attachmentKey && (
            <Chip
              role="button"
              icon="trash-outline"
              iconColor="danger"
              label={t('photos.remove')}
              disabled={isDisabled}
              onPress={onRemove}
            />
          )}
        </Box>
      </Box>
      {picker.isCameraDenied && <PermissionNotice permission="camera" />}
      <PhotoSourceSheet
        title={pickLabel}
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        onSelect={picker.pickPhoto}
      />
    </Field>
  );
}
