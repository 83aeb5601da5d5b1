import { ApiError } from "@quadmate/common/api/ApiError";
import type { campusOperations } from "@quadmate/common/campus/campusOperations";
import { requireUser } from "../api/accessGuards";
import type { HandlerTable, UserContext } from "../api/handlerTypes";
import { findPost } from "./postDocuments";
import { removePost } from "./removePost";

async function deletePost({ postId }: { postId: string }, { user }: UserContext): Promise<void> {
  const post = await findPost(postId);
  if (!post) return;
  if (post.authorId !== user.id) {
    throw new ApiError("forbidden", `the caller is not the author of postId ${postId}`);
  }
  await removePost(postId);
}

export const campusHandlers: HandlerTable<typeof campusOperations> = {
  deletePost: requireUser("member", deletePost),
};
