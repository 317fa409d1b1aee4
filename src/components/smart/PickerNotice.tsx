import type { ReactNode } from 'react';

import { PermissionNotice } from '@/src/components/photos/PermissionNotice';
import { Notice } from '@/src/components/ui';
import type { PickerStatus } from '@/src/hooks/useInputPicker';
import { useLocale } from '@/src/hooks/useLocale';
import { getInputErrorText } from '@/src/utils/smartErrors';

/** Explains why a picker produced no input. */
export function PickerNotice({ status }: { status: PickerStatus }): ReactNode {
  const { t } = useLocale();
  if (status === 'cameraDenied') return <PermissionNotice permission="camera" />;
  if (status === 'tooLarge') return <Notice color="danger" message={getInputErrorText(t, 'file_too_large')} />;
  if (status === 'failed') return <Notice color="danger" message={t('smart.fileUnreadable')} />;
  return null;
}
