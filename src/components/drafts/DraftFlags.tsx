import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getTime } from '@/core/calendar/dateTime';
import type { Draft } from '@/core/drafts/draft';
import type { MatchingEntry, ReviewRow } from '@/core/drafts/review';
import { formatMoney } from '@/core/money/formatMoney';
import { Box, Button, Icon, Text, type IconName } from '@/src/components/ui';
import { SPACE, type ColorToken } from '@/src/constants/theme';
import { useIsLedgerReadOnly } from '@/src/hooks/useCurrentLedger';
import { useRetryConversion } from '@/src/hooks/useDraftActions';
import { useLocale } from '@/src/hooks/useLocale';
import type { CategoryList } from '@/src/utils/categoryList';

import { openDraftEditor } from './draftNavigation';

interface FlagProps {
  icon: IconName;
  color: ColorToken;
  message: string;
  detail?: string;
}

function Flag({ icon, color, message, detail }: FlagProps): ReactNode {
  return (
    <Box accessible row align="flex-start" gap="sm" padding="sm" radius="control" tint={color} style={styles.flag}>
      <Icon name={icon} size="sm" color={color} />
      <Box fill>
        <Text variant="caption" color={color} bold>
          {message}
        </Text>
        {detail ? (
          <Text variant="caption" numberOfLines={3}>
            {detail}
          </Text>
        ) : null}
      </Box>
    </Box>
  );
}

interface DuplicateFlagProps {
  entry: MatchingEntry;
  categoryList: CategoryList;
  /** An earlier draft is already paired with `entry`. */
  isAdditionalMatch: boolean;
}

function DuplicateFlag({ entry, categoryList, isAdditionalMatch }: DuplicateFlagProps): ReactNode {
  const { t, formatTime } = useLocale();
  const parts = [entry.note, categoryList.getAppearance(entry.categoryId).label, formatTime(getTime(entry.occurredAt))];
  const detail = t('drafts.duplicateOf', { description: parts.filter(Boolean).join(' · ') });
  const message = t(isAdditionalMatch ? 'drafts.duplicateOrNew' : 'drafts.duplicate');
  return <Flag icon="copy-outline" color="primary" message={message} detail={detail} />;
}

function RateActions({ draft }: { draft: Draft }): ReactNode {
  const { t } = useLocale();
  const isReadOnly = useIsLedgerReadOnly();
  const retryConversion = useRetryConversion(draft.batchId);
  return (
    <Box row wrap gap="sm" style={styles.flag}>
      <Box style={styles.action}>
        <Button variant="secondary" label={t('drafts.rate.retry')} disabled={isReadOnly} onPress={retryConversion} />
      </Box>
      <Box style={styles.action}>
        <Button
          variant="secondary"
          label={t('drafts.rate.typeAmount')}
          disabled={isReadOnly}
          onPress={() => openDraftEditor(draft.id)}
        />
      </Box>
    </Box>
  );
}

/** What the user should know about a draft before saving it. */
export function DraftFlags({ row, categoryList }: { row: ReviewRow; categoryList: CategoryList }): ReactNode {
  const { t, numberLocale: locale } = useLocale();
  const { draft, blocker, duplicateOf, isSelectedByDefault } = row;
  const { originalAmountMinor, originalCurrency: currency } = draft;
  // The blocker's message already asks for another date.
  const warnings = draft.warnings.filter((warning) => warning !== 'date' || blocker !== 'tooFarAhead');
  const warningText = warnings.map((warning) => t(`drafts.warnings.${warning}`)).join(' ');

  return (
    <>
      {currency !== draft.currency && (
        <Flag
          icon="cash-outline"
          color="muted"
          message={t('drafts.rate.convertedFrom', { amount: formatMoney(originalAmountMinor, { locale, currency }) })}
        />
      )}
      {duplicateOf && (
        <DuplicateFlag entry={duplicateOf} categoryList={categoryList} isAdditionalMatch={isSelectedByDefault} />
      )}
      {draft.isTransfer && (
        <Flag
          icon="swap-horizontal-outline"
          color="muted"
          message={t('drafts.transfer')}
          detail={t('drafts.transferDetail')}
        />
      )}
      {warningText ? <Flag icon="warning-outline" color="warning" message={warningText} /> : null}
      {blocker && <Flag icon="alert-circle-outline" color="danger" message={t(`drafts.blockers.${blocker}`)} />}
      {blocker === 'rateUnavailable' && <RateActions draft={draft} />}
    </>
  );
}

const styles = StyleSheet.create({
  flag: { marginHorizontal: SPACE.sm, marginBottom: SPACE.sm },
  action: { flexGrow: 1, maxWidth: '100%' },
});
