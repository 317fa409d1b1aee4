import type { ReactNode } from 'react';

import { STATEMENT_MIME_TYPES } from '@/src/constants/smart.config';
import { useLocale } from '@/src/hooks/useLocale';

import { FileCaptureScreen } from './FileCaptureScreen';

export function StatementScreen(): ReactNode {
  const { t } = useLocale();
  return (
    <FileCaptureScreen
      source="statement"
      mainOption={{
        icon: 'folder-open-outline',
        label: t('smart.statement.chooseFile'),
        target: { mimeTypes: STATEMENT_MIME_TYPES },
      }}
      otherOptions={[{ icon: 'images-outline', label: t('smart.statement.chooseScreenshot'), target: 'gallery' }]}
    />
  );
}
