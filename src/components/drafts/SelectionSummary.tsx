import { useState, type ReactNode } from 'react';

import type { Draft } from '@/core/drafts/draft';
import { listSelectedDrafts, type ReviewRow } from '@/core/drafts/review';
import { getSignedAmount } from '@/core/entries';
import { sumAmounts } from '@/core/money/amount';
import { ENTRY_TYPES, type EntryType } from '@/core/records/fields';
import { Box, Text, Touchable } from '@/src/components/ui';
import { useIsLedgerReadOnly } from '@/src/hooks/useCurrentLedger';
import { useLocale } from '@/src/hooks/useLocale';
import { useMoneyFormat } from '@/src/hooks/useMoneyFormat';

import { DiscardDraftsSheet } from './DiscardDraftsSheet';

function TypeTotal({ type, drafts }: { type: EntryType; drafts: Draft[] }): ReactNode {
  const { formatSignedMoney } = useMoneyFormat();
  const totalMinor = sumAmounts(drafts.filter((draft) => draft.type === type).map(getSignedAmount));
  if (totalMinor === 0) return null;
  return (
    <Text variant="label" color={type === 'income' ? 'positive' : 'text'} bold tabular>
      {formatSignedMoney(totalMinor)}
    </Text>
  );
}

/** The count and totals of the selected drafts. With no selection, it offers to discard the batch. */
export function SelectionSummary({ batchId, rows }: { batchId: string; rows: ReviewRow[] }): ReactNode {
  const { t } = useLocale();
  const isReadOnly = useIsLedgerReadOnly();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const selectedDrafts = listSelectedDrafts(rows);
  const hasSelection = selectedDrafts.length > 0;

  return (
    <>
      <Box row wrap justify="space-between" gap="sm" aria-live="polite">
        <Text color="muted">
          {t('drafts.selectedCount', { selectedCount: selectedDrafts.length, totalCount: rows.length })}
        </Text>
        <Box row wrap shrink gap="md">
          {ENTRY_TYPES.map((type) => (
            <TypeTotal key={type} type={type} drafts={selectedDrafts} />
          ))}
          {!hasSelection && (
            <Touchable disabled={isReadOnly} onPress={() => setIsDiscarding(true)}>
              <Text color="danger" bold>
                {t('drafts.discard.all')}
              </Text>
            </Touchable>
          )}
        </Box>
      </Box>
      {isDiscarding && (
        <DiscardDraftsSheet
          batchId={batchId}
          drafts={rows.map(({ draft }) => draft)}
          onClose={() => setIsDiscarding(false)}
        />
      )}
    </>
  );
}
