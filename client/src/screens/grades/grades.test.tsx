import { GRADE_SCALE_SETTING, GRADE_SCALES } from "@quadmate/common/grades/gradeSettings";
import { fireEvent, screen } from "@testing-library/react-native";
import { buildGrade } from "../../../../dev/fixtures/buildGrade";
import { pressControl } from "../../../test/pressControl";
import { renderApp } from "../../../test/renderApp";

const PANE_ROUTE = {
  name: "Tabs",
  params: { screen: "Academics", params: { pane: "grades" } },
} as const;
const FORM_ROUTE = { name: "GradeForm" } as const;
const grade = buildGrade({ name: "Calculus", gradePoint: 9, credits: 4 });
const gradeRecords = { courseGrades: { save: [grade] } };

function fillFields(textsByLabel: Record<string, string>): void {
  for (const [label, text] of Object.entries(textsByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
  }
}

describe("grade form", () => {
  it("saves 8,5 as 8.5", async () => {
    const { records } = await renderApp({ route: FORM_ROUTE });
    fillFields({ Course: "Physics", Credits: "4", Grade: "8,5" });

    await pressControl("button", "Save");

    expect(records.listRecords("courseGrades")).toMatchObject([{ gradePoint: 8.5 }]);
  });

  it.each(GRADE_SCALES)("rejects a grade above a scale of %d with the reason", async (scaleMax) => {
    await renderApp({
      route: FORM_ROUTE,
      records: { settings: { save: [{ id: GRADE_SCALE_SETTING.id, value: scaleMax }] } },
    });
    fillFields({ Course: "Physics", Credits: "4", Grade: `${scaleMax}.1` });

    await pressControl("button", "Save");

    expect(screen.getByText(`That’s above your scale of ${scaleMax}.`)).toBeOnTheScreen();
  });

  it("saves a passed course without a grade", async () => {
    const { records } = await renderApp({ route: FORM_ROUTE });
    fillFields({ Course: "Yoga", Credits: "1" });

    await pressControl("tab", "Passed");
    await pressControl("button", "Save");

    expect(records.listRecords("courseGrades")).toMatchObject([{ gradePoint: "pass" }]);
  });

  it("restores a deleted grade with Undo", async () => {
    const { records } = await renderApp({
      route: { ...FORM_ROUTE, params: { gradeId: grade.id } },
      records: gradeRecords,
    });

    await pressControl("button", "Delete grade");
    await pressControl("button", "Undo");

    expect(records.listRecords("courseGrades")).toEqual([grade]);
  });
});

describe("grades pane", () => {
  it("rejects a scale below an existing grade with the reason", async () => {
    const { records } = await renderApp({ route: PANE_ROUTE, records: gradeRecords });

    await pressControl("button", /Grading scale/);
    await pressControl("radio", "Out of 4");

    expect(screen.getByText(/Calculus has a grade of 9, which is above 4/)).toBeOnTheScreen();
    expect(records.getRecord("settings", GRADE_SCALE_SETTING.id)).toBeUndefined();
  });

  it("shows the GPA that a saved target requires", async () => {
    await renderApp({ route: PANE_ROUTE, records: gradeRecords });

    await pressControl("button", /Set a target CGPA/);
    fillFields({ "Target CGPA": "9,2" });
    await pressControl("button", "Save");

    expect(
      screen.getByRole("button", { name: /You need 9.40 in the next 4 credits/ }),
    ).toBeOnTheScreen();
  });

  it("renames a term", async () => {
    await renderApp({ route: PANE_ROUTE, records: gradeRecords });

    await pressControl("button", "Options for Semester 1");
    await pressControl("button", "Rename term");
    fillFields({ "Term name": "Autumn 2026" });
    await pressControl("button", "Save");

    expect(screen.getByRole("heading", { name: "Autumn 2026" })).toBeOnTheScreen();
  });
});
