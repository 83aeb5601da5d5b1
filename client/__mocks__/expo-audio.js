// jest-expo has no mock of the native classes that expo-audio extends on import.
const GRANTED = { status: "granted", granted: true, canAskAgain: true, expires: "never" };

const recorder = {
  uri: "file:///mock/cache/ExpoAudio/recording.m4a",
  prepareToRecordAsync: jest.fn(async () => undefined),
  record: jest.fn(),
  stop: jest.fn(async () => undefined),
  getStatus: jest.fn(() => ({ durationMillis: 2000, metering: -20 })),
};

module.exports = {
  RecordingPresets: { HIGH_QUALITY: {} },
  setAudioModeAsync: jest.fn(async () => undefined),
  getRecordingPermissionsAsync: jest.fn(async () => GRANTED),
  requestRecordingPermissionsAsync: jest.fn(async () => GRANTED),
  useAudioRecorder: jest.fn(() => recorder),
  createAudioPlayer: jest.fn(() => ({
    addListener: jest.fn(() => ({ remove: jest.fn() })),
    play: jest.fn(),
    pause: jest.fn(),
    seekTo: jest.fn(async () => undefined),
    remove: jest.fn(),
    release: jest.fn(),
  })),
};
