import { aesDecryptAsync, AESEncryptionKey, AESSealedData } from "expo-crypto";
import type { MediaServices } from "../../interfaces/MediaServices";

/** `encryptedBytes` is AES-GCM in expo-crypto's default layout: IV, ciphertext, tag. */
export const decryptPhoto: MediaServices["decryptPhoto"] = async (encryptedBytes, key) => {
  const base64Text = await aesDecryptAsync(
    AESSealedData.fromCombined(encryptedBytes),
    await AESEncryptionKey.import(key, "hex"),
    { output: "base64" },
  );
  // Image decoders identify the format by its bytes, so this type also serves a GIF.
  return `data:image/jpeg;base64,${base64Text}`;
};
