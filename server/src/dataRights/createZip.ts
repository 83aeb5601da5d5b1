import { Zip, ZipDeflate } from "fflate";

/** Each push has a fixed cost, so text is compressed in blocks of at least this many characters. */
const BLOCK_LENGTH = 64 * 1024;

interface ZipEntry {
  fileName: string;
  textParts: AsyncIterable<string> | Iterable<string>;
}

/** Compresses each entry as its text arrives, so only the compressed bytes are held in memory. */
export async function createZip(entries: readonly ZipEntry[]): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });

  for (const { fileName, textParts } of entries) {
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
  zip.end();
  return Buffer.concat(chunks);
}
