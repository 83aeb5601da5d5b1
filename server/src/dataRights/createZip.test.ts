import { readArchive } from "../../../dev/fixtures/readArchive";
import { createZip } from "./createZip";

it("restores text that spans many blocks", async () => {
  const textParts = Array.from({ length: 50_000 }, (_, index) => `${index ** 2} कैंटीन 🍛\n`);

  const archive = readArchive(await createZip([{ fileName: "long.txt", textParts }]));

  expect(archive.readText("long.txt")).toBe(textParts.join(""));
});

it("keeps an empty file", async () => {
  const archive = readArchive(await createZip([{ fileName: "empty.txt", textParts: [] }]));

  expect(archive.readText("empty.txt")).toBe("");
});
