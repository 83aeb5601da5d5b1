import { toMediaUrl } from "@quadmate/common/media/mediaUrl";
import { removeOwnerMedia } from "../../media/removeMedia";
import { getQuotaReference } from "../../media/uploadQuotas";
import type { UserDataSource } from "./userDataSource";

export const mediaSource: UserDataSource = {
  collectionNames: ["media", "blobs", "chunks", "uploadQuotas"],
  exportFiles: [
    {
      name: "media",
      description: "Links to the photos, GIFs and voice notes you uploaded",
      readRecords: ({ mediaFiles }) =>
        mediaFiles.map(({ id, audience, mimeType, byteCount, createdAt }) => ({
          mediaUrl: toMediaUrl(id),
          usage: audience.kind,
          mimeType,
          byteCount,
          createdAt,
        })),
    },
  ],
  async removeData(userId) {
    await removeOwnerMedia(userId);
    await getQuotaReference(userId).delete();
  },
};
