import { DAY_MS, MINUTE_MS } from "../dates/durations";

export const MEGABYTE = 1024 * 1024;

export const MAX_MEDIA_BYTES = 8 * MEGABYTE;
export const MAX_DAILY_UPLOAD_BYTES = 100 * MEGABYTE;
export const MAX_DAILY_UPLOAD_COUNT = 300;
/** In pixels. Photos are resized far below it; a GIF keeps its size. */
export const MAX_IMAGE_DIMENSION = 10_000;
export const MAX_VOICE_NOTE_MS = 5 * MINUTE_MS;

export const UNATTACHED_LIFETIME_MS = DAY_MS;
export const VIEW_ONCE_LIFETIME_MS = 14 * DAY_MS;
