import { createSharedTimetable } from "@quadmate/common/sharing/sharedTimetable";
import { buildSlot, buildSubject, buildTerm } from "../../../../dev/fixtures/buildRecords";
import { requestShareCode } from "./requestShareCode";

it("rejects a timetable of 201 subjects as too large", async () => {
  const ids = Array.from({ length: 201 }, (_, index) => `id-${index}`);
  const timetable = createSharedTimetable(
    buildTerm(),
    ids.map((id) => buildSubject({ id })),
    ids.map((id) => buildSlot({ id, subjectId: id })),
  );

  await expect(requestShareCode(jest.fn(), timetable)).rejects.toMatchObject({
    reason: "timetableTooLarge",
  });
});
