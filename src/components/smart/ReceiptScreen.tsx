import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListRow, RowGroup } from '@/src/components/ui';
import { INVOICE_MIME_TYPES } from '@/src/constants/smart.config';
import { useInputPicker } from '@/src/hooks/useInputPicker';
import { useSmartParse } from '@/src/hooks/useSmartParse';

import { CaptureScreen } from './CaptureScreen';
import { PickerNotice } from './PickerNotice';
import { SourceIntro } from './SourceIntro';

export function ReceiptScreen(): ReactNode {
  const { t } = useTranslation();
  const parse = useSmartParse('receipt');
  const picker = useInputPicker(parse.submitInput);
  const isBusy = picker.isPending || parse.isPending;

  return (
    <CaptureScreen
      parse={parse}
      footer={
        <Button
          icon="camera-outline"
          label={t('photos.sources.camera')}
          disabled={isBusy}
          onPress={() => picker.pickPhoto('camera')}
        />
      }
    >
      <PickerNotice status={picker.status} />
      <SourceIntro source="receipt" photoUri={parse.input?.photoUri} />
      <RowGroup>
        <ListRow
          icon="images-outline"
          label={t('photos.sources.gallery')}
          disabled={isBusy}
          onPress={() => picker.pickPhoto('gallery')}
        />
        <ListRow
          icon="document-outline"
          label={t('smart.receipt.choosePdf')}
          disabled={isBusy}
          onPress={() => picker.pickDocument(INVOICE_MIME_TYPES)}
        />
      </RowGroup>
    </CaptureScreen>
  );
}
