import type { ReactNode } from 'react';

import { ENTRY_TYPES, type EntryType } from '@/core/records/fields';
import { SegmentedControl } from '@/src/components/ui';
import { useLocale } from '@/src/hooks/useLocale';

interface EntryTypeControlProps {
  value: EntryType;
  onChange: (type: EntryType) => void;
  disabled?: boolean;
}

export function EntryTypeControl(props: EntryTypeControlProps): ReactNode {
  const { t } = useLocale();
  const options = ENTRY_TYPES.map((type) => ({ value: type, label: t(`common.${type}`) }));
  return <SegmentedControl label={t('common.type')} options={options} {...props} />;
}
