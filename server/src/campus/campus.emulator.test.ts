import { doc, getDoc, serverTimestamp, setDoc } from "firebase/firestore";
import { getPostAudience } from "@quadmate/common/campus/getPostAudience";
import { DAY_MS, HOUR_MS } from "@quadmate/common/dates/durations";
import { getMediaId } from "@quadmate/common/media/mediaUrl";
import { createTestAccount } from "../../../dev/fixtures/createTestAccount";
import { createTestPost } from "../../../dev/fixtures/createTestPost";
import { seedScene } from "../../../dev/seed/seedMedia";
import { createSignedInClient } from "../../test/testClients";
import { waitUntil } from "../../test/waitUntil";
import { firestore } from "../database/firebaseAdmin";
import { findMediaFile, mediaCollection } from "../media/mediaFiles";
import { findUser } from "../users/userDocuments";
import { purgeExpiredFreeStatuses, purgeExpiredStories } from "./campusJobs";
import { hideAuthorPosts } from "./hidePosts";
import { findPost } from "./postDocuments";
import { removeReportedPost } from "./removePost";

async function createPhotoPost(user, overrides = {}) {
  const audience = getPostAudience({ scope: "campus", collegeId: user.collegeId });
  const { mediaUrl, width, height } = await seedScene("sunset", { ownerId: user.id, audience });
  await mediaCollection.doc(getMediaId(mediaUrl)).update({ isAttached: false });
  return createTestPost(user, { mediaUrl, mediaW: width, mediaH: height, ...overrides });
}

const findPostAndPhoto = (post) =>
  Promise.all([findPost(post.id), findMediaFile(getMediaId(post.mediaUrl))]);

it("deletes the author's post with its photo", async () => {
  const author = await createSignedInClient();
  const post = await createPhotoPost(author.user);

  await author.callApi("deletePost", { postId: post.id });

  expect(await findPostAndPhoto(post)).toEqual([null, null]);
});

it("does not let a resend restore a post that a moderator removed", async () => {
  const author = await createSignedInClient();
  const { id, ...fields } = await createTestPost(author.user);
  await removeReportedPost(id);

  const resend = setDoc(doc(author.firestore, "posts", id), {
    ...fields,
    createdAt: serverTimestamp(),
  });

  await expect(resend).rejects.toMatchObject({ code: "permission-denied" });
});

it("refuses to delete another user's post", async () => {
  const post = await createTestPost((await createTestAccount()).user);
  const stranger = await createSignedInClient();

  await expect(stranger.callApi("deletePost", { postId: post.id })).rejects.toMatchObject({
    reason: "forbidden",
  });
});

it("denies a classmate a hidden post", async () => {
  const post = await createTestPost((await createTestAccount()).user);
  const classmate = await createSignedInClient();

  await hideAuthorPosts(post.authorId);

  await expect(getDoc(doc(classmate.firestore, "posts", post.id))).rejects.toMatchObject({
    code: "permission-denied",
  });
});

it("expires a story's photo 24 hours after the story's server time", async () => {
  const story = await createPhotoPost((await createTestAccount()).user, { kind: "story" });

  await waitUntil(async () => {
    const [, photo] = await findPostAndPhoto(story);
    expect(photo.expiresAt).toBe(story.createdAt + DAY_MS);
  });
});

it("purges an expired story with its photo", async () => {
  const { user } = await createTestAccount();
  const story = await createPhotoPost(user, { kind: "story", createdAt: Date.now() - DAY_MS });

  await purgeExpiredStories(Date.now());

  expect(await findPostAndPhoto(story)).toEqual([null, null]);
});

it("purges an expired story that is hidden", async () => {
  const { user } = await createTestAccount();
  const story = await createPhotoPost(user, { kind: "story", createdAt: Date.now() - DAY_MS });
  await hideAuthorPosts(user.id);

  await purgeExpiredStories(Date.now());

  expect(await findPostAndPhoto(story)).toEqual([null, null]);
});

it.each([
  ["a story of 23 hours", "story", 23 * HOUR_MS],
  ["a vibe of 2 days", "vibe", 2 * DAY_MS],
])("does not purge %s", async (_description, kind, ageMs) => {
  const { user } = await createTestAccount();
  const post = await createTestPost(user, { kind, createdAt: Date.now() - ageMs });

  await purgeExpiredStories(Date.now());

  expect(await findPost(post.id)).toEqual(post);
});

it("purges an expired free status", async () => {
  const reference = firestore.collection("freeStatuses").doc();
  await reference.set({ collegeId: "college-1", until: 1 });

  await purgeExpiredFreeStatuses(Date.now());

  expect((await reference.get()).exists).toBe(false);
});

it("throttles a user who creates 10 posts within 2 minutes", async () => {
  const { user } = await createTestAccount();

  for (let index = 0; index < 10; index++) await createTestPost(user);

  await waitUntil(async () => {
    expect((await findUser(user.id)).throttledUntil).toBeGreaterThan(Date.now());
  });
});
