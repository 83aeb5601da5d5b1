import { ApiError } from "@quadmate/common/api/ApiError";
import type { MediaType } from "@quadmate/common/media/mediaTypes";
import { File, Paths } from "expo-file-system";
import { Image } from "expo-image";
import { MemoryMediaStore } from "../../../../dev/fakes/MemoryMediaStore";
import { buildUser } from "../../../../dev/fixtures/buildUser";
import { createTestServices } from "../../../test/createTestServices";
import type { LocalImage } from "../../interfaces/MediaServices";
import { mediaFileSystem } from "../../platform/media/mediaFileSystem";
import { openSession } from "../session/openSession";
import type { Session } from "../session/Session";
import { releaseAttachment, retainAttachment, uploadAttachment } from "./attachments";
import { resolveMediaSource } from "./localAttachments";
import { addRecentGif, MAX_RECENT_GIF_COUNT } from "./recentGifs";
import { cacheVoiceNote, MAX_CACHED_NOTE_COUNT, resolveVoiceNoteSource } from "./voiceNoteCache";

jest.mock("expo-image", () => ({
  Image: { writeToCacheAsync: jest.fn(), clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() },
}));

const CONVERSATION = { kind: "conversation", conversationId: "chat-1" } as const;

let mediaStore: MemoryMediaStore;
let session: Session;

beforeEach(async () => {
  jest.clearAllMocks();
  await mediaFileSystem.eraseFiles();
  mediaStore = new MemoryMediaStore();
  session = await openSession(createTestServices({ mediaStore }), buildUser());
});

afterEach(() => session.stop());

function createTemporaryFile(mimeType: MediaType = "image/jpeg", content = "bytes"): LocalImage {
  const file = new File(Paths.cache, "picked");
  file.write(content);
  return { uri: file.uri, mimeType, width: 400, height: 300 };
}

async function getLocalCopy(mediaUrl: string): Promise<File> {
  return new File((await resolveMediaSource(session, mediaUrl)).uri);
}

describe("an attachment", () => {
  it("keeps its local copy after a failed upload", async () => {
    const attachment = await retainAttachment(session, createTemporaryFile());
    mediaStore.uploadError = new ApiError("unreachable", "connection lost");

    await expect(uploadAttachment(session, attachment, CONVERSATION)).rejects.toThrow();

    expect((await getLocalCopy(attachment.mediaUrl)).exists).toBe(true);
  });

  it("leaves no file once released", async () => {
    const original = createTemporaryFile();
    const attachment = await retainAttachment(session, original);
    const copy = await getLocalCopy(attachment.mediaUrl);

    await releaseAttachment(session, attachment);

    expect([new File(original.uri).exists, copy.exists]).toEqual([false, false]);
  });

  it.each([
    ["conversation", 1],
    ["viewOnce", 0],
  ] as const)("of kind %s enters the image cache %i times", async (kind, expectedCount) => {
    const attachment = await retainAttachment(session, createTemporaryFile());

    await uploadAttachment(session, attachment, { ...CONVERSATION, kind });

    expect(Image.writeToCacheAsync).toHaveBeenCalledTimes(expectedCount);
  });
});

describe("a GIF", () => {
  const HEADER = "GIF89a\x01\0\x01\0\0\0\0";

  it("loses its metadata before it is queued", async () => {
    const file = createTemporaryFile("image/gif", `${HEADER};Galaxy A15`);

    const { mediaUrl } = await retainAttachment(session, file);

    expect(await (await getLocalCopy(mediaUrl)).text()).toBe(`${HEADER};`);
  });

  it("is refused if it is a photo with the wrong extension, which would keep its location", async () => {
    const retention = retainAttachment(session, createTemporaryFile("image/gif", "Exif"));

    await expect(retention).rejects.toMatchObject({ reason: "mediaUnsupported" });
  });

  it("is deleted once it is no longer among the recent ones", async () => {
    for (let index = 0; index <= MAX_RECENT_GIF_COUNT; index++) {
      await addRecentGif(session, createTemporaryFile("image/gif"));
    }

    expect(await mediaFileSystem.listFiles("gifs")).toHaveLength(MAX_RECENT_GIF_COUNT);
  });
});

describe("a voice note", () => {
  async function storeNote(mediaId: string): Promise<string> {
    const file = { uri: "audio", mimeType: "audio/mp4", width: null, height: null } as const;
    return (await mediaStore.upload(file, { mediaId, audience: CONVERSATION })).url;
  }

  async function readNoteOffline(mediaUrl: string): Promise<string> {
    jest.spyOn(mediaStore, "downloadBytes").mockRejectedValue(new ApiError("unreachable", ""));
    return new File((await resolveVoiceNoteSource(session, mediaUrl)).uri).text();
  }

  it("plays offline after it was sent", async () => {
    const attachment = await retainAttachment(session, createTemporaryFile("audio/mp4", "audio"));

    await uploadAttachment(session, attachment, CONVERSATION);
    await releaseAttachment(session, attachment);

    expect(await readNoteOffline(attachment.mediaUrl)).toBe("audio");
  });

  it("plays offline after it was played", async () => {
    const mediaUrl = await storeNote("note-1");

    await resolveVoiceNoteSource(session, mediaUrl);

    expect(await readNoteOffline(mediaUrl)).toBe("audio");
  });

  it("streams when storage is full", async () => {
    const mediaUrl = await storeNote("note-1");
    jest.spyOn(mediaFileSystem, "writeFile").mockRejectedValueOnce(new Error("ENOSPC"));

    const source = await resolveVoiceNoteSource(session, mediaUrl);

    expect(source).toEqual(await mediaStore.getSource(mediaUrl));
  });

  it("is not kept on a moderator's phone as evidence", async () => {
    await resolveVoiceNoteSource(session, await storeNote("evidence-1"));

    expect(await mediaFileSystem.listFiles("voiceNotes")).toEqual([]);
  });

  it("is evicted when it is the oldest in a full cache", async () => {
    const mediaIds = Array.from({ length: MAX_CACHED_NOTE_COUNT + 1 }, (_, index) => index);

    for (const id of mediaIds)
      await cacheVoiceNote(mediaFileSystem, `media/${id}`, Uint8Array.of(1));

    const files = await mediaFileSystem.listFiles("voiceNotes");
    expect(files.map(({ name }) => name)).toEqual(mediaIds.slice(1).map((id) => `${id}.m4a`));
  });
});
