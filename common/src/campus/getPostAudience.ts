import type { UploadAudience } from "../media/mediaAudience";
import type { Post } from "./post";

/** Who may download the photo of `post`. */
export function getPostAudience(post: Pick<Post, "scope" | "collegeId">): UploadAudience {
  return { kind: "post", collegeId: post.scope === "campus" ? post.collegeId : null };
}
