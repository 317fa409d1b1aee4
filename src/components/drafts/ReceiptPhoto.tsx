import { useState, type ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';

import { PhotoThumbnail } from '@/src/components/photos/PhotoThumbnail';
import { PhotoViewer } from '@/src/components/photos/PhotoViewer';
import { Card, QueryFallback, Text, Touchable } from '@/src/components/ui';
import { useBatchPhotoUri } from '@/src/hooks/useDrafts';
import { useLocale } from '@/src/hooks/useLocale';

function UncroppedPhoto({ uri }: { uri: string }): ReactNode {
  const { t } = useLocale();
  const [isViewerVisible, setIsViewerVisible] = useState(false);
  return (
    <>
      <Touchable aria-label={t('photos.view')} onPress={() => setIsViewerVisible(true)}>
        <Image source={{ uri }} resizeMode="contain" style={styles.photo} />
      </Touchable>
      <PhotoViewer uri={uri} visible={isViewerVisible} onClose={() => setIsViewerVisible(false)} />
    </>
  );
}

/** The photo that a batch was read from. `compact` shows a thumbnail, which leaves room for a form. */
export function ReceiptPhoto({ batchId, compact }: { batchId: string; compact?: boolean }): ReactNode {
  const { t } = useLocale();
  const query = useBatchPhotoUri(batchId);
  if (!query.data) return <QueryFallback query={query} />;

  return (
    <Card row={compact} padding="md">
      {compact ? <PhotoThumbnail uri={query.data} /> : <UncroppedPhoto uri={query.data} />}
      <Text color="muted" align={compact ? undefined : 'center'}>
        {t('drafts.photoCaption')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ photo: { width: '100%', aspectRatio: 1 } });
