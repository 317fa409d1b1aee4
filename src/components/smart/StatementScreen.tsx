import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListRow, RowGroup } from '@/src/components/ui';
import { STATEMENT_MIME_TYPES } from '@/src/constants/smart.config';
import { useInputPicker } from '@/src/hooks/useInputPicker';
import { useSmartParse } from '@/src/hooks/useSmartParse';

import { CaptureScreen } from './CaptureScreen';
import { PickerNotice } from './PickerNotice';
import { SourceIntro } from './SourceIntro';

export function StatementScreen(): ReactNode {
  const { t } = useTranslation();
  const parse = useSmartParse('statement');
  const picker = useInputPicker(parse.submitInput);
  const isBusy = picker.isPending || parse.isPending;

  return (
    <CaptureScreen
      parse={parse}
      footer={
        <Button
          icon="folder-open-outline"
          label={t('smart.statement.chooseFile')}
          disabled={isBusy}
          onPress={() => picker.pickDocument(STATEMENT_MIME_TYPES)}
        />
      }
    >
      <PickerNotice status={picker.status} />
      <SourceIntro source="statement" photoUri={parse.input?.photoUri} />
      <RowGroup>
        <ListRow
          icon="images-outline"
          label={t('smart.statement.chooseScreenshot')}
          disabled={isBusy}
          onPress={() => picker.pickPhoto('gallery')}
        />
      </RowGroup>
    </CaptureScreen>
  );
}
