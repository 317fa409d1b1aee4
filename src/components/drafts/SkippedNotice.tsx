import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice, Sheet } from '@/src/components/ui';

/** Counts the skipped rows, and opens a sheet with `children`, their list. Renders nothing for a count of 0. */
export function SkippedNotice({ count, children }: PropsWithChildren<{ count: number }>): ReactNode {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  if (count === 0) return null;

  const title = t('drafts.skipped.count', { count });
  return (
    <>
      <Notice
        icon="eye-off-outline"
        message={title}
        action={{ label: t('drafts.skipped.show'), onPress: () => setIsSheetVisible(true) }}
      />
      <Sheet title={title} visible={isSheetVisible} onClose={() => setIsSheetVisible(false)} scrollable={false}>
        {children}
      </Sheet>
    </>
  );
}
