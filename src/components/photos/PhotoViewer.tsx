import { useState, type ReactNode } from 'react';
import { Image, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Box, GradientHeader, IconButton, Modal, Text } from '@/src/components/ui';
import { useLocale } from '@/src/hooks/useLocale';

const ZOOM_SCALE = 2.5;

interface PhotoViewerProps {
  uri: string;
  visible: boolean;
  onClose: () => void;
}

/** Shows a photo full screen. The zoom button works on every platform; ScrollView adds pinching on iOS. */
export function PhotoViewer({ uri, visible, onClose }: PhotoViewerProps): ReactNode {
  const { t } = useLocale();
  const insets = useSafeAreaInsets();
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const [isZoomed, setIsZoomed] = useState(false);
  const scale = isZoomed ? ZOOM_SCALE : 1;

  return (
    <Modal visible={visible} aria-label={t('photos.label')} onRequestClose={onClose}>
      <GradientHeader>
        <Box row justify="space-between" padding="sm">
          <IconButton icon="close" label={t('common.close')} color="onGradient" onPress={onClose} />
          <Text variant="section" color="onGradient" role="heading">
            {t('photos.label')}
          </Text>
          <IconButton
            icon={isZoomed ? 'contract-outline' : 'expand-outline'}
            label={t(isZoomed ? 'photos.zoomOut' : 'photos.zoomIn')}
            color="onGradient"
            onPress={() => setIsZoomed(!isZoomed)}
          />
        </Box>
      </GradientHeader>
      <Box fill background="page" style={{ paddingBottom: insets.bottom }}>
        <ScrollView maximumZoomScale={ZOOM_SCALE} onLayout={(event) => setViewport(event.nativeEvent.layout)}>
          <ScrollView horizontal>
            <Image
              source={{ uri }}
              alt={t('photos.label')}
              aria-label={t('photos.label')}
              resizeMode="contain"
              style={{ width: viewport.width * scale, height: viewport.height * scale }}
            />
          </ScrollView>
        </ScrollView>
      </Box>
    </Modal>
  );
}
