import { createHash } from "node:crypto";
import { DAY_MS } from "@quadmate/common/dates/durations";
import { Timestamp } from "firebase-admin/firestore";
import { buildMark, buildSlot, buildSubject, buildTerm } from "../../../dev/fixtures/buildRecords";
import { buildTask } from "../../../dev/fixtures/buildTask";
import { createTestAccount } from "../../../dev/fixtures/createTestAccount";
import {
  COMPANION_URL,
  createMalformedSession,
  createTestPairing,
} from "../../../dev/fixtures/pairingFixtures";
import { CompanionClient } from "../../test/CompanionClient";
import { writeSyncedRecords } from "../records/writeSyncedRecords";
import { getUserReference } from "../users/userDocuments";

const MARKUP = '"><i>text</i>';
const NEW_TASK_VALUES = {
  intent: "addTask",
  id: "task-1",
  title: "Essay",
  dueDate: "2030-03-01",
  dueTime: "09:00",
};
const COMPLETION_VALUES = { intent: "setTaskDone", taskId: "task-1", done: "true" };

async function pairComputer(displayName = "Asha Rao") {
  const { user } = await createTestAccount({ displayName });
  const computer = new CompanionClient();
  computer.cookie = `__session=${(await createTestPairing(user)).token}`;
  await computer.requestPage();
  const taskReference = getUserReference(user.id).collection("tasks").doc("task-1");
  return { userId: user.id, computer, taskReference };
}

describe("dashboard", () => {
  it("shows a week's classes and the attendance that the phone calculates", async () => {
    const { userId, computer } = await pairComputer();
    await writeSyncedRecords(userId, "subjects", [buildSubject({ initialAttendedCount: 9 })], 0);
    await writeSyncedRecords(userId, "classSlots", [buildSlot()], 0);
    await writeSyncedRecords(userId, "attendanceMarks", [buildMark({ value: "bunked" })], 0);

    const { text } = await computer.requestPage("?week=2027-01-06");

    expect(text).toMatch(/90%.*Can skip 2.*Hall 2.*aria-label="Bunked"/s);
  });

  it("shows a holiday in place of its classes", async () => {
    const { userId, computer } = await pairComputer();
    const holiday = { id: "2027-01-04", date: "2027-01-04", name: "Founders Day" };
    await writeSyncedRecords(userId, "subjects", [buildSubject()], 0);
    await writeSyncedRecords(userId, "classSlots", [buildSlot()], 0);
    await writeSyncedRecords(userId, "holidays", [holiday], 0);

    const { text } = await computer.requestPage("?week=2027-01-04");

    expect(text).toContain("Founders Day");
    expect(text).not.toContain("Hall 2");
  });

  it("opens on the first week of a term that has not started", async () => {
    const { userId, computer } = await pairComputer();
    const term = buildTerm({ startDate: "2090-01-02", endDate: "2090-04-28" });
    await writeSyncedRecords(userId, "terms", [term], 0);

    expect((await computer.requestPage()).text).toContain("Week 1 of 17");
  });

  it("omits the subjects of an archived term", async () => {
    const { userId, computer } = await pairComputer();
    await writeSyncedRecords(userId, "terms", [buildTerm({ archived: true })], 0);
    await writeSyncedRecords(userId, "subjects", [buildSubject()], 0);

    expect((await computer.requestPage()).text).toContain("No classes yet");
  });

  it("shows due times in the student's time zone", async () => {
    const { userId, computer } = await pairComputer();
    await writeSyncedRecords(
      userId,
      "tasks",
      [buildTask({ dueAt: Date.parse("2020-02-10T20:00Z") })],
      0,
    );

    expect((await computer.requestPage()).text).toMatch(/11.Feb.2020, 1:30\sam/);
  });

  it("escapes the user's text", async () => {
    const { userId, computer } = await pairComputer(MARKUP);
    const holiday = { id: "2027-01-05", date: "2027-01-05", name: MARKUP };
    await writeSyncedRecords(userId, "terms", [buildTerm({ name: MARKUP })], 0);
    await writeSyncedRecords(userId, "subjects", [buildSubject({ name: MARKUP })], 0);
    await writeSyncedRecords(userId, "classSlots", [buildSlot({ room: MARKUP })], 0);
    await writeSyncedRecords(userId, "holidays", [holiday], 0);
    await writeSyncedRecords(userId, "tasks", [buildTask({ title: MARKUP })], 0);

    const { text } = await computer.requestPage("?week=2027-01-04");

    expect(text).toContain("&#60;i&#62;text");
    expect(text).not.toContain("<i>");
  });

  it("ignores an invalid week", async () => {
    const { computer } = await pairComputer();

    expect((await computer.requestPage("?week=2027-13-45")).status).toBe(200);
  });

  it("uses only URLs that resolve under any path prefix", async () => {
    const { computer } = await pairComputer();

    const { text } = await computer.requestPage();

    expect(text).toMatch(/href="\?/);
    expect(text).not.toMatch(/(href|src|action)="(?!\?|data:)/);
  });
});

describe("task changes", () => {
  it("stores a new task with the fields that a phone writes", async () => {
    const { computer, taskReference } = await pairComputer();

    await computer.submitForm(NEW_TASK_VALUES);

    expect((await taskReference.get()).data()).toEqual({
      title: "Essay",
      type: "assignment",
      subjectId: null,
      dueAt: Date.parse("2030-03-01T03:30Z"),
      remindAt: null,
      done: false,
      deleted: false,
      updatedAt: expect.any(Number),
      syncedAt: expect.any(Timestamp),
    });
  });

  it("supersedes the version of a phone whose clock runs ahead", async () => {
    const { userId, computer, taskReference } = await pairComputer();
    const updatedAt = Date.now() + DAY_MS;
    await writeSyncedRecords(userId, "tasks", [buildTask()], updatedAt);

    await computer.submitForm(COMPLETION_VALUES);

    expect((await taskReference.get()).data()).toMatchObject({
      done: true,
      updatedAt: updatedAt + 1,
    });
  });

  it("does not restore a task that the phone deleted", async () => {
    const { computer, taskReference } = await pairComputer();
    const tombstone = { deleted: true, updatedAt: 1, syncedAt: Timestamp.fromMillis(1000) };
    await taskReference.set(tombstone);

    await computer.submitForm(COMPLETION_VALUES);

    expect((await taskReference.get()).data()).toEqual(tombstone);
  });

  it("rejects another browser's CSRF token", async () => {
    const { computer, taskReference } = await pairComputer();
    const visitor = new CompanionClient();
    await visitor.requestPage();

    const { status } = await computer.submitForm({
      ...NEW_TASK_VALUES,
      csrfToken: visitor.csrfToken,
    });

    expect(status).toBe(403);
    expect((await taskReference.get()).exists).toBe(false);
  });
});

describe("HTTP responses", () => {
  it.each(["pair", "unpair", "addTask", "setTaskDone"])(
    "rejects %s without a CSRF token",
    async (intent) => {
      const { computer } = await pairComputer();

      expect((await computer.submitForm({ intent, csrfToken: "" })).status).toBe(403);
    },
  );

  it("forbids caching, framing and other hosts", async () => {
    const { headers } = await new CompanionClient().requestPage();

    expect(headers.get("cache-control")).toBe("no-store");
    expect(headers.get("content-security-policy")).toMatch(
      /^default-src 'none';.*frame-ancestors 'none'$/,
    );
  });

  it("marks the cookie Secure behind an HTTPS front end", async () => {
    const { headers } = await fetch(COMPANION_URL, {
      method: "HEAD",
      headers: { "x-forwarded-proto": "https" },
    });

    expect(headers.get("set-cookie")).toContain("; Secure");
  });

  it("shows an error page when the server fails", async () => {
    const computer = new CompanionClient();
    computer.cookie = `__session=${await createMalformedSession()}`;

    const { status, text } = await computer.requestPage();

    expect(status).toBe(500);
    expect(text).toContain("That didn’t load");
  });

  it("validates an asset by its content, not by its modification time", async () => {
    const { headers, text } = await new CompanionClient().requestPage("?asset=dashboard.js");

    expect(headers.get("etag")).toBe(`"${createHash("sha256").update(text).digest("hex")}"`);
    expect(headers.has("last-modified")).toBe(false);
  });

  it.each([
    [200, "?asset=page.css"],
    [200, "/?asset=Figtree_400Regular.ttf"],
    [404, "?asset=missing.css"],
    [404, "?asset=../index.js"],
  ])("responds with %i to %s", async (expected, query) => {
    expect((await new CompanionClient().requestPage(query)).status).toBe(expected);
  });
});
