// The part of expo-audio that recording uses. The real module throws on import without its native classes.

export const RECORDING_URI = 'file:///cache/Audio/recording.m4a';

export const fakeRecorder = {
  uri: RECORDING_URI,
  prepareToRecordAsync: jest.fn(async () => undefined),
  record: jest.fn(),
  stop: jest.fn(async () => undefined),
  getStatus: () => ({ isRecording: true, durationMillis: 3200, metering: -20 }),
};

export const RecordingPresets = { HIGH_QUALITY: {} };
export const useAudioRecorder = () => fakeRecorder;
export const getRecordingPermissionsAsync = jest.fn(async () => ({ granted: true }));
export const requestRecordingPermissionsAsync = jest.fn(async () => ({ granted: true }));
export const setAudioModeAsync = jest.fn(async () => undefined);
export const setIsAudioActiveAsync = jest.fn(async () => undefined);
