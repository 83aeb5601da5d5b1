const DIVIDER_LINE_PATTERN = /^[\s*=_-]{3,}$/gm;
const COMMIT_HASH_PATTERN = / `[0-9a-f]{40}`/g;
const TABLE_HEADER_PATTERN = /^\|.*\n\|[ |-]+$/gm;

/** Removes hard line breaks and dividers, so that the text wraps to a phone's width. */
export function splitParagraphs(text: string): string[] {
  return text
    .replace(DIVIDER_LINE_PATTERN, "\n")
    .split(/\n\s*\n/)
    .map((paragraph) =>
      paragraph
        .replace(/^#+ |^\* | \*$/gm, "")
        .replace(/\s+/g, " ")
        .trim(),
    )
    .filter((paragraph) => paragraph !== "");
}

/** Converts the section under `## heading` to plain text, with a paragraph for each table row. */
export function extractMarkdownSection(markdown: string, heading: string): string {
  const section = markdown.split(/^## /m).find((text) => text.startsWith(`${heading}\n`));
  if (!section) throw new Error(`markdown has no section with heading ${heading}`);

  return section
    .slice(heading.length)
    .replace(TABLE_HEADER_PATTERN, "")
    .replace(/^\| (.*?) +\| (.*?) +\| (.*?) +\|$/gm, "$1: $2. $3\n")
    .replace(COMMIT_HASH_PATTERN, "")
    .replace(/\[(.+?)\]\((.+?)\)/g, "$1 ($2)")
    .replaceAll("`", "");
}
