import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RoundHeaderButton } from '@/src/components/common/RoundHeaderButton';

import { SmartEntryMenu } from './SmartEntryMenu';

/** Opens the Smart Entry menu from a gradient header. */
export function SmartEntryButton(): ReactNode {
  const { t } = useTranslation();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  return (
    <>
      <RoundHeaderButton icon="sparkles-outline" label={t('smart.title')} onPress={() => setIsMenuVisible(true)} />
      <SmartEntryMenu visible={isMenuVisible} onClose={() => setIsMenuVisible(false)} />
    </>
  );
}
