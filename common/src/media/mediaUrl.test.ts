import { getMediaId, mediaUrlSchema, toMediaUrl } from "./mediaUrl";

it("recovers the id from a valid URL", () => {
  expect(getMediaId(mediaUrlSchema.parse(toMediaUrl("photo-1")))).toBe("photo-1");
});

it.each(["", "media/", "media/a/b", "media/../users", "media/a?b", "https://example.com/media/a"])(
  "rejects %j",
  (mediaUrl) => {
    expect(mediaUrlSchema.safeParse(mediaUrl).success).toBe(false);
  },
);
