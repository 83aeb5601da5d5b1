import { z } from "zod";
import { MINUTE_MS } from "../dates/durations";
import { idSchema, instantSchema } from "../validation/fieldSchemas";

export const PAIRING_CODE_LIFETIME_MINUTES = 5;
export const PAIRING_CODE_LIFETIME_MS = PAIRING_CODE_LIFETIME_MINUTES * MINUTE_MS;
export const PAIRING_LIFETIME_DAYS = 30;
export const MAX_PAIRED_DEVICE_COUNT = 10;

/** `users/{uid}/pairedDevices/{id}`. It is `pending` from code entry until the phone approves. */
export const pairedDeviceSchema = z.object({
  id: idSchema,
  userId: idSchema,
  label: z.string(),
  state: z.enum(["pending", "approved"]),
  createdAt: instantSchema,
  lastSeen: instantSchema,
  expiresAt: instantSchema,
});
export type PairedDevice = z.infer<typeof pairedDeviceSchema>;

export function isPaired(device: PairedDevice, now: number): boolean {
  return device.state === "approved" && device.expiresAt > now;
}
