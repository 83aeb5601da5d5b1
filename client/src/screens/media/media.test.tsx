import { ApiError } from "@quadmate/common/api/ApiError";
import { MAX_VOICE_NOTE_MS } from "@quadmate/common/media/mediaLimits";
import { act, screen } from "@testing-library/react-native";
import { createAudioPlayer } from "expo-audio";
import { File, Paths } from "expo-file-system";
import { useKeepAwake } from "expo-keep-awake";
import { MemoryMediaStore } from "../../../../dev/fakes/MemoryMediaStore";
import { pressControl } from "../../../test/pressControl";
import { renderApp } from "../../../test/renderApp";
import { GifPicker } from "../../components/media/GifPicker";
import { GifView } from "../../components/media/GifView";
import { MediaImage } from "../../components/media/MediaImage";
import { ViewOnceViewer } from "../../components/media/ViewOnceViewer";
import { VoicePlayer } from "../../components/media/VoicePlayer";
import { VoiceRecordButton } from "../../components/media/VoiceRecordButton";
import { VoiceRecorder } from "../../components/media/VoiceRecorder";
import type { LocalImage, Microphone } from "../../interfaces/MediaServices";
import { retainAttachment } from "../../services/media/attachments";
import { getVoicePlayback } from "../../services/media/VoicePlayback";
import { MediaEffects } from "./MediaEffects";

jest.mock("expo-keep-awake");

const PHOTO = { mediaUrl: "media/photo-1", width: 400, height: 300 };

function createLocalImage(): LocalImage {
  const file = new File(Paths.cache, "picked.jpg");
  file.write("bytes");
  return { uri: file.uri, mimeType: "image/jpeg", width: 400, height: 300 };
}

async function storeFile(mediaStore = new MemoryMediaStore()): Promise<MemoryMediaStore> {
  await mediaStore.upload(createLocalImage(), {
    mediaId: "photo-1",
    audience: { kind: "profile" },
  });
  return mediaStore;
}

beforeEach(() => jest.mocked(useKeepAwake).mockClear());

describe("photos", () => {
  it("shows a photo in the viewer", async () => {
    const services = { mediaStore: await storeFile() };

    await renderApp({ route: { name: "PhotoViewer", params: PHOTO }, services });

    expect(await screen.findByLabelText("Full-screen photo")).toBeOnTheScreen();
  });

  it.each([
    ["media/photo-1", "memory-disk"],
    ["media/evidence-1", "memory"],
  ])("caches %s in %s", async (mediaUrl, expectedPolicy) => {
    await renderApp({ route: { name: "PhotoViewer", params: { ...PHOTO, mediaUrl } } });

    expect(await screen.findByLabelText("Full-screen photo")).toHaveProp(
      "cachePolicy",
      expectedPolicy,
    );
  });

  it("loads a failed image again on a press", async () => {
    const mediaStore = new MemoryMediaStore();
    await renderApp({ element: <MediaImage {...PHOTO} label="Photo" />, services: { mediaStore } });
    await storeFile(mediaStore);

    await pressControl("button", /not loaded/);

    expect(screen.getByRole("button", { name: "Photo" })).toBeOnTheScreen();
  });
});

describe("MediaEffects", () => {
  it("erases attachments with the account", async () => {
    const session = await renderApp({ element: <MediaEffects /> });
    await retainAttachment(session, createLocalImage());
    screen.unmount();

    await Promise.allSettled([...session.eraseTasks].map((runTask) => runTask()));

    expect(await session.services.mediaFileSystem.listFiles("attachments")).toEqual([]);
  });

  it("deletes a photo that an earlier run picked and never sent", async () => {
    const file = new File(Paths.cache, "ImageManipulator", "unsent.jpg");
    file.create({ intermediates: true });

    await renderApp({ element: <MediaEffects /> });

    expect(file.exists).toBe(false);
  });

  it.each([
    ["playing", 1],
    ["paused", 0],
  ] as const)("for a %s note holds %i screen wake locks", async (phase, expectedCount) => {
    const session = await renderApp({ element: <MediaEffects /> });
    const activeNote = { mediaUrl: "media/note-1", phase, positionMs: 0 };

    act(() => getVoicePlayback(session).state.setState({ activeNote }));

    expect(useKeepAwake).toHaveBeenCalledTimes(expectedCount);
  });

  it("frees the player in the background, so that it cannot resume by itself", async () => {
    const services = { mediaStore: await storeFile() };
    const session = await renderApp({ element: <MediaEffects />, services });
    await getVoicePlayback(session).toggleNote(PHOTO.mediaUrl);

    act(() => session.services.deviceState.setState({ isForeground: false }));

    expect(jest.mocked(createAudioPlayer).mock.results.at(-1)?.value.release).toHaveBeenCalled();
  });
});

describe("a view-once photo", () => {
  async function renderViewer() {
    const recordOpening = jest.fn().mockResolvedValue({ decryptionKey: "key" });
    const services = {
      mediaStore: await storeFile(),
      decryptPhoto: async () => "data:image/jpeg;base64,",
      setScreenCaptureBlocked: jest.fn(),
    };
    const props = { mediaUrl: PHOTO.mediaUrl, senderName: "Mira", recordOpening };
    await renderApp({ element: <ViewOnceViewer {...props} onClose={jest.fn()} />, services });
    return { ...services, recordOpening };
  }

  it("is not consumed by a failed download", async () => {
    const { mediaStore, recordOpening } = await renderViewer();
    jest.spyOn(mediaStore, "downloadBytes").mockRejectedValue(new ApiError("timeout", ""));

    await pressControl("button", "Open photo");

    expect(recordOpening).not.toHaveBeenCalled();
  });

  it("stays hidden until its opening is recorded", async () => {
    const { recordOpening } = await renderViewer();
    recordOpening.mockRejectedValue(new ApiError("timeout", ""));

    await pressControl("button", "Open photo");

    expect(screen.queryByLabelText("View-once photo")).toBeNull();
  });

  it("shows on a retry after a lost acknowledgement", async () => {
    const { mediaStore, recordOpening } = await renderViewer();
    recordOpening.mockRejectedValueOnce(new ApiError("timeout", ""));
    await pressControl("button", "Open photo");
    await mediaStore.remove(PHOTO.mediaUrl);

    await pressControl("button", "Open photo");

    expect(screen.getByLabelText("View-once photo")).toHaveProp("cachePolicy", "none");
  });

  it("blocks screen capture until it closes", async () => {
    const { setScreenCaptureBlocked } = await renderViewer();

    await pressControl("button", "Open photo");
    screen.unmount();

    expect(setScreenCaptureBlocked.mock.calls).toEqual([[true], [false]]);
  });

  it("says so when it is no longer on the server", async () => {
    const { mediaStore } = await renderViewer();
    await mediaStore.remove(PHOTO.mediaUrl);

    await pressControl("button", "Open photo");

    expect(screen.getByText("This photo is gone")).toBeOnTheScreen();
  });
});

describe("voice notes", () => {
  const AUDIO_FILE = { uri: "note.m4a", mimeType: "audio/mp4", width: null, height: null } as const;

  async function renderRecorder(durationMs: number) {
    const microphone: Microphone = {
      startRecording: async () => undefined,
      readMeter: () => ({ durationMs, decibels: -10 }),
      stopRecording: async () => AUDIO_FILE,
    };
    const onSend = jest.fn();
    const session = await renderApp({
      element: <VoiceRecorder onSend={onSend} onCancel={jest.fn()} />,
      services: { useMicrophone: () => microphone },
    });
    return { onSend, deviceState: session.services.deviceState };
  }

  it("sends the file with its duration and waveform", async () => {
    const { onSend } = await renderRecorder(2000);
    await screen.findByText("0:02");

    await pressControl("button", "Send voice note");

    const expectedNote = { file: AUDIO_FILE, durationMs: 2000, waveform: "f".repeat(40) };
    expect(onSend).toHaveBeenCalledWith(expectedNote);
  });

  it("plays a stopped recording before it is sent", async () => {
    await renderRecorder(2000);
    await screen.findByText("0:02");
    await pressControl("button", "Stop recording");

    await pressControl("button", "Listen to recording");

    expect(createAudioPlayer).toHaveBeenLastCalledWith({ uri: AUDIO_FILE.uri }, expect.anything());
  });

  it("keeps the screen awake while recording", async () => {
    await renderRecorder(2000);
    await screen.findByText("0:02");

    expect(useKeepAwake).toHaveBeenCalled();
  });

  it("stops recording at the length limit", async () => {
    await renderRecorder(MAX_VOICE_NOTE_MS + 50);

    expect(await screen.findByLabelText("Recorded, 5:00")).toBeOnTheScreen();
  });

  it("stops recording in the background, so that the microphone cannot resume by itself", async () => {
    const { deviceState } = await renderRecorder(2000);
    await screen.findByText("0:02");

    act(() => deviceState.setState({ isForeground: false }));

    expect(await screen.findByLabelText("Recorded, 0:02")).toBeOnTheScreen();
  });

  it.each(["denied", "blocked"] as const)(
    "does not start with the microphone %s",
    async (state) => {
      const onStart = jest.fn();
      const microphonePermission = { getState: async () => state, request: async () => state };
      const element = <VoiceRecordButton onStart={onStart} />;
      await renderApp({ element, services: { microphonePermission } });

      await pressControl("button", "Allow the microphone to send voice notes.");

      expect(onStart).not.toHaveBeenCalled();
    },
  );

  it.each([
    [true, "Couldn’t play. Tap to retry."],
    [false, "Go online to play this."],
  ])("explains a failed download with isOnline %s", async (isOnline, expectedText) => {
    const session = await renderApp({
      element: <VoicePlayer mediaUrl="media/missing" durationMs={14_000} waveform="" />,
      services: { mediaStore: new MemoryMediaStore() },
    });
    act(() => session.services.deviceState.setState({ isOnline }));

    await pressControl("button", "Play voice note");

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe("GIFs", () => {
  it("selects a bundled clip without a file", async () => {
    const onSelect = jest.fn();
    await renderApp({ element: <GifPicker onSelect={onSelect} onClose={jest.fn()} /> });

    await pressControl("button", "GIF: Chai?");

    expect(onSelect).toHaveBeenCalledWith(expect.objectContaining({ clipId: "chai", file: null }));
  });

  it("asks for an update when a clip is from a newer version", async () => {
    await renderApp({
      element: <GifView {...PHOTO} mediaUrl={null} clipId="new" maxWidth={200} />,
    });

    expect(screen.getByText("Update Quadmate to see this GIF")).toBeOnTheScreen();
  });
});
