import { createCipheriv, randomBytes } from "node:crypto";
import { createKeyedHash } from "../security/createKeyedHash";

const IV_BYTES = 12;

export interface ViewOnceOpening {
  mediaUrl: string;
  recipientId: string;
}

/** A hexadecimal AES-256 key, which the recipient receives only by recording the opening. */
export function deriveViewOnceKey({ mediaUrl, recipientId }: ViewOnceOpening): string {
  return createKeyedHash("viewOnceKey", `${mediaUrl}:${recipientId}`);
}

/** Returns the IV, the ciphertext and the authentication tag, in that order. */
export function encryptViewOncePhoto(bytes: Buffer, opening: ViewOnceOpening): Buffer {
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv("aes-256-gcm", Buffer.from(deriveViewOnceKey(opening), "hex"), iv);
  return Buffer.concat([iv, cipher.update(bytes), cipher.final(), cipher.getAuthTag()]);
}
