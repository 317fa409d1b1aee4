import { useState, type ReactNode } from 'react';
import { Image, Keyboard, StyleSheet } from 'react-native';

import { Box, Notice, QueryFallback, Touchable } from '@/src/components/ui';
import { RADII, SIZES } from '@/src/constants/theme';
import { useLocale } from '@/src/hooks/useLocale';
import { useStoredPhotoUri } from '@/src/hooks/usePhotos';

import { PhotoViewer } from './PhotoViewer';

/** Opens the photo full screen when pressed. */
export function PhotoThumbnail({ uri }: { uri: string }): ReactNode {
  const { t } = useLocale();
  const [isViewerVisible, setIsViewerVisible] = useState(false);

  function openViewer(): void {
    Keyboard.dismiss();
    setIsViewerVisible(true);
  }

  return (
    <>
      <Touchable aria-label={t('photos.view')} onPress={openViewer} style={styles.thumbnail}>
        <Image source={{ uri }} style={styles.thumbnail} />
      </Touchable>
      <PhotoViewer uri={uri} visible={isViewerVisible} onClose={() => setIsViewerVisible(false)} />
    </>
  );
}

/** The thumbnail of a saved photo, or a notice if sync has not delivered the photo yet. */
export function StoredPhotoThumbnail({ attachmentKey }: { attachmentKey: string }): ReactNode {
  const { t } = useLocale();
  const query = useStoredPhotoUri(attachmentKey);

  if (query.data === undefined) return <QueryFallback query={query} />;
  if (query.data !== null) return <PhotoThumbnail uri={query.data} />;
  return (
    <Box style={styles.notice}>
      <Notice icon="cloud-download-outline" message={t('photos.notSynced')} />
    </Box>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: SIZES.thumbnail, height: SIZES.thumbnail, borderRadius: RADII.card },
  notice: { width: '100%' },
});
