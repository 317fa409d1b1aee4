import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ENTRY_TYPES, type EntryType } from '@/core/records/fields';
import { SegmentedControl } from '@/src/components/ui';

interface EntryTypeControlProps {
  value: EntryType;
  onChange: (type: EntryType) => void;
  disabled?: boolean;
}

export function EntryTypeControl(props: EntryTypeControlProps): ReactNode {
  const { t } = useTranslation();
  const options = ENTRY_TYPES.map((type) => ({ value: type, label: t(`common.${type}`) }));
  return <SegmentedControl label={t('common.type')} options={options} {...props} />;
}
