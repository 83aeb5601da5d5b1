import { randomUUID } from "node:crypto";
import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import { DAY_MS, HOUR_MS } from "@quadmate/common/dates/durations";
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from "firebase/firestore";
import { buildPost } from "../../../dev/fixtures/buildPost";
import { SUSPENSION, TEST_COLLEGE } from "../../../dev/fixtures/buildUser";
import { setUpRulesEnvironment } from "../rulesEnvironment";

const rules = setUpRulesEnvironment();
const { collegeId } = TEST_COLLEGE;

describe("posts", () => {
  async function createPost(fields = {}, userOverrides = {}, postId: string = randomUUID()) {
    const author = await rules.createCaller(userOverrides);
    await rules.seedMediaRecords(author.id);
    const { id, ...post } = buildPost({ id: postId, authorId: author.id });
    const reference = doc(author.firestore, "posts", id);
    await setDoc(reference, { ...post, createdAt: serverTimestamp(), ...fields });
    return reference;
  }

  async function readPost(fields, readerOverrides = {}) {
    const { id, ...post } = buildPost({ id: randomUUID() });
    await rules.seedDocument(`posts/${id}`, { ...post, createdAt: new Date(), ...fields });
    const reader = await rules.createCaller(readerOverrides);
    return getDoc(doc(reader.firestore, "posts", id));
  }

  it.each([
    ["280 Latin letters", { text: "a".repeat(280) }],
    ["280 Devanagari code units", { text: "कि".repeat(140) }],
    ["140 emoji of two code units", { text: "😀".repeat(140) }],
    ["a photo and no text", { text: "", mediaUrl: "media/own", mediaW: 4, mediaH: 3 }],
    ["kind story", { kind: "story" }],
  ])("allows a post with %s", async (_description, fields) => {
    await assertSucceeds(createPost(fields));
  });

  it.each([
    ["281 Devanagari code units", { text: `${"कि".repeat(140)}क` }],
    ["141 emoji of two code units", { text: "😀".repeat(141) }],
    ["no content", { text: " " }],
    ["another author", { authorId: "another-user" }],
    ["another college", { collegeId: "another-college" }],
    ["a future createdAt", { kind: "story", createdAt: new Date(Date.now() + DAY_MS) }],
    ["another user's photo", { mediaUrl: "media/foreign", mediaW: 4, mediaH: 3 }],
    ["an external photo", { mediaUrl: "https://example.com/a.png", mediaW: 4, mediaH: 3 }],
  ])("denies a post with %s", async (_description, fields) => {
    await assertFails(createPost(fields));
  });

  it.each([SUSPENSION, { status: "banned" }, { throttledUntil: Number.MAX_SAFE_INTEGER }])(
    "denies a post by a user with %j",
    async (userOverrides) => {
      await assertFails(createPost({}, userOverrides));
    },
  );

  it("denies a post whose id the server could not parse", async () => {
    await assertFails(createPost({}, {}, "id with spaces"));
  });

  it("denies extending a story", async () => {
    const reference = await createPost({ kind: "story" });

    await assertFails(updateDoc(reference, { createdAt: serverTimestamp() }));
  });

  it("denies deleting a post directly", async () => {
    await assertFails(deleteDoc(await createPost()));
  });

  it("allows reading a campus post at the same college", async () => {
    await assertSucceeds(readPost({}));
  });

  it("denies reading a campus post from another college", async () => {
    await assertFails(readPost({}, { collegeId: "another-college" }));
  });

  it("allows reading a global post from another college", async () => {
    await assertSucceeds(readPost({ scope: "global" }, { collegeId: "another-college" }));
  });

  it("allows a suspended user to read", async () => {
    await assertSucceeds(readPost({}, SUSPENSION));
  });

  it("denies reading an expired story", async () => {
    await assertFails(readPost({ kind: "story", createdAt: new Date(Date.now() - 25 * HOUR_MS) }));
  });
});

describe("freeStatuses", () => {
  async function writeStatus(userOverrides, fields = {}) {
    const owner = await rules.createCaller({ shareFree: true, ...userOverrides });
    const reference = doc(owner.firestore, "freeStatuses", owner.id);
    await setDoc(reference, { collegeId, until: Date.now() + HOUR_MS, ...fields });
    return reference;
  }

  async function listStatuses(readerOverrides, lowerBound = Date.now()) {
    const reader = await rules.createCaller(readerOverrides);
    const filters = [where("collegeId", "==", collegeId), where("until", ">", lowerBound)];
    return getDocs(query(collection(reader.firestore, "freeStatuses"), ...filters));
  }

  it("allows a status while shareFree is on", async () => {
    await assertSucceeds(writeStatus({}));
  });

  it.each([{ shareFree: false }, SUSPENSION])(
    "denies a status for a user with %j",
    async (user) => {
      await assertFails(writeStatus(user));
    },
  );

  it("denies a status at another college", async () => {
    await assertFails(writeStatus({}, { collegeId: "another-college" }));
  });

  it("denies a status that lasts a day", async () => {
    await assertFails(writeStatus({}, { until: Date.now() + DAY_MS }));
  });

  it("allows the owner to delete a status", async () => {
    await assertSucceeds(deleteDoc(await writeStatus({})));
  });

  it("denies deleting another user's status", async () => {
    const { path } = await writeStatus({});
    const stranger = await rules.createCaller();

    await assertFails(deleteDoc(doc(stranger.firestore, path)));
  });

  it("allows listing current statuses at the same college", async () => {
    await assertSucceeds(listStatuses({}));
  });

  it("denies listing statuses from another college", async () => {
    await assertFails(listStatuses({ collegeId: "another-college" }));
  });

  it("denies listing expired statuses", async () => {
    await assertFails(listStatuses({}, Date.now() - HOUR_MS));
  });
});
