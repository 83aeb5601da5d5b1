// jest-expo has no mock of the native classes that expo-video extends on import.
const player = {
  status: "readyToPlay",
  addListener: jest.fn(() => ({ remove: jest.fn() })),
  play: jest.fn(),
  pause: jest.fn(),
};

module.exports = { useVideoPlayer: jest.fn(() => player), VideoView: "VideoView" };
