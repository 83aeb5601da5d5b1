export function toDataUri(mimeType: string, bytes: Uint8Array): string {
  const binaryText = Array.from(bytes, (byte) => String.fromCharCode(byte)).join("");
  return `data:${mimeType};base64,${btoa(binaryText)}`;
}
