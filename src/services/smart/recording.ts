import {
  getRecordingPermissionsAsync,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  setIsAudioActiveAsync,
  type AudioRecorder,
  type RecordingOptions,
} from 'expo-audio';

import { deleteTemporaryFile, readFileBytes } from './temporaryFiles';

/** Mono AAC on phones. The low-quality preset is AMR on Android, which the server cannot decode. */
export const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};

/** `prompted` means that the user has just allowed the microphone. The prompt ended their press, so nothing is recorded. */
export type StartResult = 'started' | 'prompted' | 'denied';

export async function startRecorder(recorder: AudioRecorder): Promise<StartResult> {
  if (!(await getRecordingPermissionsAsync()).granted) {
    return (await requestRecordingPermissionsAsync()).granted ? 'prompted' : 'denied';
  }
  await setIsAudioActiveAsync(true);
  // iOS rejects `allowsRecording` without `playsInSilentMode`.
  await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true, interruptionMode: 'doNotMix' });
  await recorder.prepareToRecordAsync();
  recorder.record();
  return 'started';
}

async function releaseMicrophone(recorder: AudioRecorder): Promise<void> {
  await recorder.stop();
  // Releasing the audio session lets other apps resume playback. A failure does not affect the recording.
  setIsAudioActiveAsync(false).catch(() => undefined);
}

/** Stops and deletes a recording. It does not access `recorder` after its first await, so the caller can release it. */
export async function discardRecording(recorder: AudioRecorder): Promise<void> {
  const { uri } = recorder;
  try {
    await releaseMicrophone(recorder);
  } finally {
    if (uri) deleteTemporaryFile(uri);
  }
}

/** Returns the recorded audio and deletes its file. */
export async function stopRecorder(recorder: AudioRecorder): Promise<Uint8Array> {
  await releaseMicrophone(recorder);
  const { uri } = recorder;
  if (!uri) throw new Error('the recorder produced no file');
  try {
    return await readFileBytes(uri);
  } finally {
    deleteTemporaryFile(uri);
  }
}
