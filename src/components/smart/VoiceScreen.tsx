import type { ReactNode } from 'react';

import { PermissionNotice } from '@/src/components/photos/PermissionNotice';
import { Badge, Card, Notice, Text } from '@/src/components/ui';
import { VOICE_EXAMPLES } from '@/src/constants/smart.config';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import { useLocale } from '@/src/hooks/useLocale';
import { useSmartParse } from '@/src/hooks/useSmartParse';
import { useVoiceRecorder } from '@/src/hooks/useVoiceRecorder';

import { CaptureScreen } from './CaptureScreen';
import { RecordButton } from './RecordButton';
import { RecordingMeter } from './RecordingMeter';
import { SourceIntro } from './SourceIntro';

export function VoiceScreen(): ReactNode {
  const { t } = useLocale();
  const isOnline = useIsOnline();
  const parse = useSmartParse('voice');
  const voiceRecorder = useVoiceRecorder((file) => parse.submitInput({ file }));
  const { recorder, status, isActive } = voiceRecorder;

  // The meter is above the button, so the button stays under the finger when the meter appears.
  const footer = (
    <>
      {status === 'recording' && <RecordingMeter recorder={recorder} />}
      <RecordButton voiceRecorder={voiceRecorder} disabled={!isOnline && !isActive} />
    </>
  );

  return (
    <CaptureScreen parse={parse} footer={footer} hasInputNotice={!isActive && status !== 'idle'}>
      {status === 'denied' && <PermissionNotice permission="microphone" />}
      {status === 'interrupted' && <Notice icon="mic-outline" message={t('smart.voice.ready')} />}
      {status === 'failed' && <Notice color="danger" message={t('smart.voice.failed')} />}
      <SourceIntro source="voice">
        <Badge icon="language-outline" label={t('smart.voice.englishOnly')} />
      </SourceIntro>
      <Card>
        <Text color="muted" bold>
          {t('smart.voice.examples')}
        </Text>
        {VOICE_EXAMPLES.map((example) => (
          <Text key={example} variant="label" accessibilityLanguage="en">
            “{example}”
          </Text>
        ))}
      </Card>
    </CaptureScreen>
  );
}
