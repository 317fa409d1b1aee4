import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { useAppTheme } from '@/src/hooks/useAppTheme';
import { useLocale } from '@/src/hooks/useLocale';

import { Box } from './box';
import { EmptyState } from './empty-state';

interface QueryFallbackProps {
  query: { isError: boolean; refetch: () => unknown };
}

/** The loading or error state of a query that has no data. */
export function QueryFallback({ query }: QueryFallbackProps): ReactNode {
  const { t } = useLocale();
  const { colors } = useAppTheme();

  if (query.isError) {
    const action = { label: t('common.retry'), onPress: query.refetch };
    return <EmptyState icon="alert-circle-outline" message={t('common.loadFailed')} action={action} />;
  }
  return (
    <Box padding="xxl">
      <ActivityIndicator color={colors.primary} accessible accessibilityLabel={t('common.loading')} />
    </Box>
  );
}
