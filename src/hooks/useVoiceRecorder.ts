import { useAudioRecorder, type AudioRecorder } from 'expo-audio';
import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { SMART_LIMITS } from '@/core/api/smart';
import { reportError } from '@/src/services/crashReports';
import {
  discardRecording,
  RECORDING_OPTIONS,
  startRecorder,
  stopRecorder,
  type StartResult,
} from '@/src/services/smart/recording';

/** `interrupted` means that the press ended before recording began, usually because of the permission prompt. */
export type RecorderStatus = 'idle' | 'starting' | 'recording' | 'interrupted' | 'denied' | 'failed';

const STATUS_BY_START_RESULT = { started: 'recording', prompted: 'interrupted', denied: 'denied' } as const;

export interface VoiceRecorder {
  recorder: AudioRecorder;
  status: RecorderStatus;
  /** True from `startRecording` until the recording ends. */
  isActive: boolean;
  startRecording: () => void;
  stopRecording: () => void;
}

interface RecordingSession {
  startPromise: Promise<StartResult>;
  hasStarted: boolean;
  isStopping: boolean;
}

async function cancelSession(session: RecordingSession, recorder: AudioRecorder): Promise<void> {
  if (session.isStopping) return;
  if (session.hasStarted || (await session.startPromise) === 'started') await discardRecording(recorder);
}

/** Records until `stopRecording`, the time limit, or the app leaves the foreground, and then calls `onRecorded`. */
export function useVoiceRecorder(onRecorded: (audio: Uint8Array) => void): VoiceRecorder {
  const recorder = useAudioRecorder(RECORDING_OPTIONS);
  const [status, setStatus] = useState<RecorderStatus>('idle');
  const sessionRef = useRef<RecordingSession | null>(null);

  function handleFailure(error: unknown): void {
    sessionRef.current = null;
    reportError(error);
    setStatus('failed');
  }

  async function startSession(): Promise<void> {
    if (sessionRef.current) return;
    const session = { startPromise: startRecorder(recorder), hasStarted: false, isStopping: false };
    sessionRef.current = session;
    setStatus('starting');

    const result = await session.startPromise;
    session.hasStarted = result === 'started';
    if (!session.hasStarted) sessionRef.current = null;
    setStatus(STATUS_BY_START_RESULT[result]);
  }

  async function stopSession(): Promise<void> {
    const session = sessionRef.current;
    if (!session || session.isStopping) return;
    session.isStopping = true;
    const hasAudio = session.hasStarted;
    if ((await session.startPromise) !== 'started') return;

    const audio = await stopRecorder(recorder);
    sessionRef.current = null;
    setStatus(hasAudio ? 'idle' : 'interrupted');
    if (hasAudio) onRecorded(audio);
  }

  function stopRecording(): void {
    stopSession().catch(handleFailure);
  }

  // The time limit must not restart when a render creates a new `stopRecording`.
  const stopRecordingRef = useRef(stopRecording);
  useEffect(() => {
    stopRecordingRef.current = stopRecording;
  });

  useEffect(() => {
    if (status !== 'recording') return undefined;
    const timer = setTimeout(() => stopRecordingRef.current(), SMART_LIMITS.maxAudioSeconds * 1000);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') stopRecordingRef.current();
    });
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [status]);

  // A layout effect's cleanup runs before useAudioRecorder releases the native recorder.
  useLayoutEffect(
    () => () => {
      // It rejects if the native recorder was released while starting, which has also stopped it.
      if (sessionRef.current) cancelSession(sessionRef.current, recorder).catch(() => undefined);
    },
    [recorder]
  );

  return {
    recorder,
    status,
    isActive: status === 'starting' || status === 'recording',
    startRecording: () => startSession().catch(handleFailure),
    stopRecording,
  };
}
