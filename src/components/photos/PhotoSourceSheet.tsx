import { useRef, type ReactNode } from 'react';

import { ListRow, Sheet, type SheetProps } from '@/src/components/ui';
import { useLocale } from '@/src/hooks/useLocale';
import type { PhotoSource } from '@/src/services/photos';

interface PhotoSourceSheetProps extends Pick<SheetProps, 'title' | 'visible' | 'onClose'> {
  /** Called after the sheet has disappeared, so that iOS can present the picker. */
  onSelect: (source: PhotoSource) => void;
}

export function PhotoSourceSheet({ onSelect, ...sheetProps }: PhotoSourceSheetProps): ReactNode {
  const { t } = useLocale();
  const selectedSourceRef = useRef<PhotoSource | null>(null);

  function selectSource(source: PhotoSource): void {
    selectedSourceRef.current = source;
    sheetProps.onClose();
  }

  function reportSelection(): void {
    if (selectedSourceRef.current) onSelect(selectedSourceRef.current);
    selectedSourceRef.current = null;
  }

  return (
    <Sheet {...sheetProps} padded={false} onDismissed={reportSelection}>
      <ListRow icon="camera-outline" label={t('photos.sources.camera')} onPress={() => selectSource('camera')} />
      <ListRow icon="images-outline" label={t('photos.sources.gallery')} onPress={() => selectSource('gallery')} />
    </Sheet>
  );
}
