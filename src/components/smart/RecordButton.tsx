import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Box, Icon, Text, Touchable } from '@/src/components/ui';
import { HOLD_THRESHOLD_MS } from '@/src/constants/smart.config';
import { RADII, SHADOWS, SIZES } from '@/src/constants/theme';
import { useLocale } from '@/src/hooks/useLocale';
import type { VoiceRecorder } from '@/src/hooks/useVoiceRecorder';

interface RecordButtonProps {
  voiceRecorder: VoiceRecorder;
  disabled: boolean;
}

/** Records while it is held. A tap, which is all that a screen reader sends, starts recording and the next tap stops it. */
export function RecordButton({ voiceRecorder, disabled }: RecordButtonProps): ReactNode {
  const { t } = useLocale();
  const { status, isActive, startRecording, stopRecording } = voiceRecorder;
  const [isHeld, setIsHeld] = useState(false);
  const hasPressStartedRecordingRef = useRef(false);

  // Recording starts before the press is known to be a hold, so that the first word is not cut off.
  function handlePressIn(): void {
    hasPressStartedRecordingRef.current = !isActive;
    if (!isActive) startRecording();
  }

  function handlePressOut(): void {
    if (isHeld) stopRecording();
    setIsHeld(false);
  }

  // TalkBack sends a press without a press-in.
  function handlePress(): void {
    if (hasPressStartedRecordingRef.current) hasPressStartedRecordingRef.current = false;
    else if (isActive) stopRecording();
    else startRecording();
  }

  // The button turns red only when the microphone is live, because that is the cue to speak.
  const isRecording = status === 'recording';
  const activeHint = t(isHeld ? 'smart.voice.holdingHint' : 'smart.voice.tappedHint');
  return (
    <Box align="center" gap="md" paddingVertical="xs">
      <Text color="muted" align="center">
        {isRecording ? activeHint : t('smart.voice.idleHint')}
      </Text>
      <Touchable
        aria-label={t(isActive ? 'smart.voice.stop' : 'smart.voice.record')}
        disabled={disabled}
        delayLongPress={HOLD_THRESHOLD_MS}
        pressRetentionOffset={SIZES.maxContentWidth}
        onPressIn={handlePressIn}
        onLongPress={() => setIsHeld(true)}
        onPressOut={handlePressOut}
        onPress={handlePress}
        style={styles.button}
      >
        <Box
          background={isRecording ? 'danger' : 'primary'}
          radius="pill"
          align="center"
          justify="center"
          style={styles.circle}
        >
          <Icon name={isRecording && !isHeld ? 'stop' : 'mic'} size="xl" color="onFill" />
        </Box>
      </Touchable>
    </Box>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADII.pill },
  circle: { width: SIZES.recordButton, height: SIZES.recordButton, boxShadow: SHADOWS.raised },
});
