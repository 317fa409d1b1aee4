import type { ReactNode } from 'react';

import { INVOICE_MIME_TYPES } from '@/src/constants/smart.config';
import { useLocale } from '@/src/hooks/useLocale';

import { FileCaptureScreen } from './FileCaptureScreen';

export function ReceiptScreen(): ReactNode {
  const { t } = useLocale();
  return (
    <FileCaptureScreen
      source="receipt"
      mainOption={{ icon: 'camera-outline', label: t('photos.sources.camera'), target: 'camera' }}
      otherOptions={[
        { icon: 'images-outline', label: t('photos.sources.gallery'), target: 'gallery' },
        { icon: 'document-outline', label: t('smart.receipt.choosePdf'), target: { mimeTypes: INVOICE_MIME_TYPES } },
      ]}
    />
  );
}
