import { aesDecryptAsync } from "expo-crypto";
import { decryptPhoto } from "./decryptPhoto";

jest.mock("expo-crypto", () => ({
  AESSealedData: { fromCombined: (bytes: Uint8Array) => ({ bytes }) },
  AESEncryptionKey: { import: async (text: string, encoding: string) => ({ text, encoding }) },
  aesDecryptAsync: jest.fn(async () => "cGhvdG8="),
}));

const ENCRYPTED_BYTES = Uint8Array.of(1, 2, 3);

it("decrypts the combined bytes with the hexadecimal key", async () => {
  await decryptPhoto(ENCRYPTED_BYTES, "0a1b");

  expect(aesDecryptAsync).toHaveBeenCalledWith(
    { bytes: ENCRYPTED_BYTES },
    { text: "0a1b", encoding: "hex" },
    { output: "base64" },
  );
});

it("resolves to a data URI, which needs no file", async () => {
  expect(await decryptPhoto(ENCRYPTED_BYTES, "0a1b")).toBe("data:image/jpeg;base64,cGhvdG8=");
});
