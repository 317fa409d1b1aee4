import type { ReactNode } from 'react';

import type { EntryType } from '@/core/records/fields';
import { IconTile, Touchable } from '@/src/components/ui';
import { useLocale } from '@/src/hooks/useLocale';
import { useMoneyFormat } from '@/src/hooks/useMoneyFormat';
import type { ReportSlice } from '@/src/utils/reportSlices';

import { AmountRow } from './AmountRow';

interface SliceRowProps {
  slice: ReportSlice;
  type: EntryType;
  /** The sum of all slices. */
  typeTotalMinor: number;
  /** Set for a row that shows and hides further rows. */
  isExpanded?: boolean;
  onPress: () => void;
}

/** A share is never rounded to 0% or 100%. */
function formatShare(share: number, formatPercent: (fraction: number) => string): string {
  if (share < 0.01) return `<${formatPercent(0.01)}`;
  return share > 0.99 && share < 1 ? `>${formatPercent(0.99)}` : formatPercent(share);
}

/** One row of the donut's legend. */
export function SliceRow({ slice, type, typeTotalMinor, isExpanded, onPress }: SliceRowProps): ReactNode {
  const { formatPercent } = useLocale();
  const { formatMoney } = useMoneyFormat();
  const disclosureIcon = isExpanded ? 'chevron-up' : 'chevron-down';

  return (
    <Touchable aria-expanded={isExpanded} onPress={onPress}>
      <AmountRow
        leading={<IconTile name={slice.icon} color={slice.color} />}
        label={slice.label}
        caption={formatShare(slice.totalMinor / typeTotalMinor, formatPercent)}
        amountText={formatMoney(slice.totalMinor)}
        change={slice.change}
        isIncreaseFavorable={type === 'income'}
        trailingIcon={isExpanded === undefined ? 'chevron-forward' : disclosureIcon}
      />
    </Touchable>
  );
}
