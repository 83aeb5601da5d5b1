import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import path from "node:path";
import type { UploadAudience } from "@quadmate/common/media/mediaAudience";
import { toMediaUrl } from "@quadmate/common/media/mediaUrl";
import { encodeWaveform, toAudioLevel } from "@quadmate/common/media/waveform";
import { attachMedia } from "../../server/src/media/attachMedia";
import { mediaCollection, storeMediaBytes } from "../../server/src/media/mediaFiles";
import { buildMediaRecord } from "../../server/src/media/storeUpload";
import { findUser } from "../../server/src/users/userDocuments";
import voiceNote from "../assets/voice-note.json";
import { renderScene, type SceneName } from "./illustrations/renderIllustrations";

interface SeedMediaOptions {
  ownerId: string;
  audience: UploadAudience;
  expiresAt?: number | null;
}

/** Stores and attaches a file outside the upload quota. Resolves to its media URL. */
export async function seedMedia(bytes: Buffer, options: SeedMediaOptions): Promise<string> {
  const { ownerId, audience } = options;
  const user = await findUser(ownerId);
  if (!user) throw new Error(`ownerId ${ownerId} has no user document`);

  const mediaId = randomUUID();
  const record = await buildMediaRecord({ mediaId, audience, bytes }, { user, now: Date.now() });
  await mediaCollection.doc(mediaId).create(record);
  await storeMediaBytes(mediaId, bytes);
  const mediaUrl = toMediaUrl(mediaId);
  await attachMedia({ mediaUrl, ...options });
  return mediaUrl;
}

export async function seedScene(name: SceneName, options: SeedMediaOptions) {
  const { bytes, width, height } = renderScene(name);
  return { mediaUrl: await seedMedia(bytes, options), width, height };
}

export async function seedVoiceNote(options: SeedMediaOptions) {
  const bytes = await readFile(path.join(__dirname, "../assets/voice-note.m4a"));
  return {
    mediaUrl: await seedMedia(bytes, options),
    durationMs: voiceNote.decibels.length * voiceNote.meterIntervalMs,
    waveform: encodeWaveform(voiceNote.decibels.map(toAudioLevel)),
  };
}
