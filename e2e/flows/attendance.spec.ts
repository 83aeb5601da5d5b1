import { getUserReference } from "../../server/src/users/userDocuments";
import { dismissSheet, getVisibleText, pressButton } from "../support/actions";
import { setAirplaneMode } from "../support/airplaneMode";
import { createStudentWithMarks, openSubject } from "../support/attendanceFixtures";
import { expect, test } from "../support/fixtures";

async function listStoredMarkValues(userId) {
  const marks = await getUserReference(userId).collection("attendanceMarks").get();
  return marks.docs.map((mark) => mark.get("value"));
}

test("acceptance check 2: one tap on Went makes 9 of 10, which shows 90% and can skip 2", async ({
  openDevice,
}) => {
  const page = await openDevice(await createStudentWithMarks(8, 1));

  await pressButton(page, "Went, Algorithms");

  await expect(getVisibleText(page, "90% · can skip 2")).toBeVisible();
});

test("acceptance check 3: 6 of 10 at a target of 75 shows 60% and attend 6 more", async ({
  openDevice,
}) => {
  const page = await openDevice(await createStudentWithMarks(6, 3));

  await pressButton(page, "Bunked, Algorithms");

  await expect(getVisibleText(page, "60% · attend 6 more")).toBeVisible();
});

test("acceptance check 4: simulating 3 skips shows 69%, fails and saves nothing", async ({
  openDevice,
}) => {
  const userId = await createStudentWithMarks(9, 1);
  const page = await openDevice(userId);
  await openSubject(page, "Algorithms");
  await pressButton(page, "Simulate");

  for (let count = 0; count < 3; count++) await pressButton(page, "Increase Classes I skip");

  await expect(getVisibleText(page, "69%")).toBeVisible();
  await expect(getVisibleText(page, "Fails your 75% target")).toBeVisible();
  await pressButton(page, "Back");
  await expect(getVisibleText(page, "You can skip 2")).toBeVisible();
  expect(await listStoredMarkValues(userId)).toHaveLength(10);
});

test("acceptance check 5: Went and then Bunked leaves one Bunked mark", async ({ openDevice }) => {
  const userId = await createStudentWithMarks(0, 0);
  const page = await openDevice(userId);

  await pressButton(page, "Went, Algorithms");
  await pressButton(page, "Bunked, Algorithms");

  await expect.poll(() => listStoredMarkValues(userId)).toEqual(["bunked"]);
});

test("a mark made offline survives a restart and reaches a second device", async ({
  openDevice,
}) => {
  const userId = await createStudentWithMarks(8, 1);
  const phone = await openDevice(userId);
  const tablet = await openDevice(userId);
  await getVisibleText(phone, "88% · can skip 1").waitFor();
  await setAirplaneMode(phone, true);

  await pressButton(phone, "Went, Algorithms");
  await phone.reload();
  await expect(getVisibleText(phone, "90% · can skip 2")).toBeVisible();
  await setAirplaneMode(phone, false);

  await expect(getVisibleText(tablet, "90% · can skip 2")).toBeVisible();
});

test("a tap outside an edited sheet asks first and can return to it", async ({ openDevice }) => {
  const page = await openDevice(await createStudentWithMarks(3, 1));
  const totalField = page.getByRole("textbox", { name: "Classes held" });
  await openSubject(page, "Algorithms");
  await pressButton(page, /^Earlier classes/);
  await totalField.fill("12");
  await expect(totalField).toBeInViewport();

  await dismissSheet(page);
  await expect(page.getByRole("button", { name: "Keep editing" })).toBeInViewport();
  await pressButton(page, "Keep editing");

  await expect(totalField).toBeInViewport();
  await expect(totalField).toHaveValue("12");
});
