import { useState, type ReactNode } from 'react';

import { listSelectedDrafts, type ReviewRow } from '@/core/drafts/review';
import { Box, Divider, IconButton, Text } from '@/src/components/ui';
import { useIsLedgerReadOnly } from '@/src/hooks/useCurrentLedger';
import { useLocale } from '@/src/hooks/useLocale';

import { BulkCategorySheet } from './BulkCategorySheet';
import { Checkbox } from './Checkbox';
import { DiscardDraftsSheet } from './DiscardDraftsSheet';

interface SelectionToolbarProps {
  batchId: string;
  /** The rows that the current filter shows. The actions do not affect any other. */
  rows: ReviewRow[];
  onSelect: (draftIds: string[], isSelected: boolean) => void;
}

export function SelectionToolbar({ batchId, rows, onSelect }: SelectionToolbarProps): ReactNode {
  const { t } = useLocale();
  const isReadOnly = useIsLedgerReadOnly();
  const [openSheet, setOpenSheet] = useState<'category' | 'discard' | null>(null);

  const selectableRows = rows.filter(({ blocker }) => blocker === null);
  const selectedDrafts = listSelectedDrafts(rows);
  const hasSelection = selectedDrafts.length > 0;
  const isPartial = hasSelection && selectedDrafts.length < selectableRows.length;
  const areActionsDisabled = isReadOnly || !hasSelection;
  const sheetProps = { batchId, drafts: selectedDrafts, onClose: () => setOpenSheet(null) };

  function selectAll(isSelected: boolean): void {
    const changedIds = selectableRows.filter((row) => row.isSelected !== isSelected).map(({ draft }) => draft.id);
    onSelect(changedIds, isSelected);
  }

  return (
    <>
      <Box row background="card" paddingHorizontal="gutter" paddingVertical="xs">
        <Box fill>
          <Checkbox
            label={t('drafts.selectAll')}
            checked={isPartial ? 'mixed' : hasSelection}
            disabled={isReadOnly || selectableRows.length === 0}
            onChange={selectAll}
          >
            <Text bold numberOfLines={1} adjustsFontSizeToFit>
              {t('drafts.selectAll')}
            </Text>
          </Checkbox>
        </Box>
        <IconButton
          icon="pricetag-outline"
          label={t('drafts.category.title')}
          disabled={areActionsDisabled}
          onPress={() => setOpenSheet('category')}
        />
        <IconButton
          icon="trash-outline"
          color="danger"
          label={t('drafts.discard.selected')}
          disabled={areActionsDisabled}
          onPress={() => setOpenSheet('discard')}
        />
      </Box>
      <Divider />
      {openSheet === 'category' && <BulkCategorySheet {...sheetProps} />}
      {openSheet === 'discard' && <DiscardDraftsSheet {...sheetProps} />}
    </>
  );
}
