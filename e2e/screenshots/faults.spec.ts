import { buildOutgoingItem } from "../../dev/fixtures/buildChats";
import { getVisibleText, pressButton } from "../support/actions";
import { createStudentWithMarks } from "../support/attendanceFixtures";
import { captureScreen } from "../support/captureScreen";
import { test } from "../support/fixtures";
import {
  fillStorage,
  restartWithCorruptSubject,
  restartWithInvalidEdit,
  restartWithOutboxItems,
} from "../support/storageFaults";

test("storage and sync faults", async ({ openDevice }) => {
  const userId = await createStudentWithMarks(9, 1);
  const page = await openDevice(userId);

  await restartWithCorruptSubject(page, userId);
  await getVisibleText(page, "Algorithms").waitFor();
  await captureScreen(page, "faults-corrupt-value");

  await restartWithInvalidEdit(page, userId);
  const failure = { reason: "serverError", params: {} };
  await restartWithOutboxItems(page, userId, [buildOutgoingItem({ failure })]);
  await getVisibleText(page, "2 changes didn’t sync").waitFor();
  await pressButton(page, "Review");
  await captureScreen(page, "faults-refused-changes");
  await pressButton(page, /^1 edit/);
  await captureScreen(page, "faults-refused-change");
  await pressButton(page, /^Discard/);
  await getVisibleText(page, "Algorithms").waitFor();

  await fillStorage(page);
  await pressButton(page, "Went, Algorithms");
  await getVisibleText(page, "Can’t save on this phone").waitFor();
  await captureScreen(page, "faults-storage-full");
});
