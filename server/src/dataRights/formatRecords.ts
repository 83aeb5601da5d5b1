import { Timestamp } from "firebase-admin/firestore";

/** By convention, these are the names of the fields that hold epoch milliseconds. */
const INSTANT_FIELD_PATTERN = /At$|Until$|^until$/;
const MEDIA_FIELD_PATTERN = /Url$/;

/** Absolute download links, by media URL. */
type MediaLinks = ReadonlyMap<string, string>;

function toReadableValue(fieldName: string, value: unknown, mediaLinks: MediaLinks): unknown {
  if (value instanceof Timestamp) return value.toDate().toJSON();
  if (typeof value === "number" && INSTANT_FIELD_PATTERN.test(fieldName)) {
    return value === 0 ? null : new Date(value).toJSON();
  }
  if (typeof value === "string" && MEDIA_FIELD_PATTERN.test(fieldName)) {
    return mediaLinks.get(value) ?? null;
  }
  return value;
}

/** Yields an indented JSON array in parts, with instants as ISO 8601 and media URLs as links. */
export async function* formatRecords(
  records: AsyncIterable<object> | Iterable<object>,
  mediaLinks: MediaLinks,
): AsyncIterable<string> {
  let isEmpty = true;
  for await (const record of records) {
    const json = JSON.stringify(
      record,
      (fieldName, value) => toReadableValue(fieldName, value, mediaLinks),
      2,
    );
    yield `${isEmpty ? "[" : ","}\n  ${json.replaceAll("\n", "\n  ")}`;
    isEmpty = false;
  }
  yield isEmpty ? "[]\n" : "\n]\n";
}
