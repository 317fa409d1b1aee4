import { useState, type ReactNode } from 'react';

import { RoundHeaderButton } from '@/src/components/common/RoundHeaderButton';
import { useLocale } from '@/src/hooks/useLocale';

import { SmartEntryMenu } from './SmartEntryMenu';

/** Opens the Smart Entry menu from a gradient header. */
export function SmartEntryButton(): ReactNode {
  const { t } = useLocale();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  return (
    <>
      <RoundHeaderButton icon="sparkles-outline" label={t('smart.title')} onPress={() => setIsMenuVisible(true)} />
      <SmartEntryMenu visible={isMenuVisible} onClose={() => setIsMenuVisible(false)} />
    </>
  );
}
