import { Zip, ZipDeflate, ZipPassThrough } from "fflate";

/** Each push has a fixed cost, so text is compressed in blocks of at least this many characters. */
const BLOCK_LENGTH = 64 * 1024;

interface TextEntry {
  fileName: string;
  textParts: AsyncIterable<string> | Iterable<string>;
}

/** Stored without compression, because photos and audio are already compressed. */
export interface BinaryEntry {
  fileName: string;
  bytes: Uint8Array;
  modifiedAt: number;
}

/** Compresses text as it arrives, so only the compressed bytes are held in memory. */
export async function createZip(
  textEntries: readonly TextEntry[],
  binaryEntries: AsyncIterable<BinaryEntry> | Iterable<BinaryEntry> = [],
): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });

  for (const { fileName, textParts } of textEntries) {
    const file = new ZipDeflate(fileName);
    zip.add(file);
    let block = "";
    for await (const text of textParts) {
      block += text;
      if (block.length < BLOCK_LENGTH) continue;
      file.push(Buffer.from(block));
      block = "";
    }
    file.push(Buffer.from(block), true);
  }
  for await (const { fileName, bytes, modifiedAt } of binaryEntries) {
    const file = new ZipPassThrough(fileName);
    file.mtime = modifiedAt;
    zip.add(file);
    file.push(bytes, true);
  }
  zip.end();
  return Buffer.concat(chunks);
}
