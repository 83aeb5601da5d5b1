import { buildGrade } from "../../../dev/fixtures/buildGrade";
import { moveTerm, removeGrade, renameTerm, saveGrade } from "./editGrades";
import { groupGradesByTerm } from "./gradeTerms";

const earlierGrade = buildGrade({ id: "earlier", term: "Semester 2", termIndex: 0 });
const laterGrade = buildGrade({ id: "later", term: "Semester 10", termIndex: 1 });
const grades = [earlierGrade, laterGrade];

describe("saveGrade", () => {
  it("uses an existing term whose name differs in case and spacing", () => {
    const changes = saveGrade(grades, buildGrade({ term: "semester2" }));

    expect(changes.courseGrades?.save).toMatchObject([{ term: "Semester 2", termIndex: 0 }]);
  });

  it("appends a new term", () => {
    const changes = saveGrade(grades, buildGrade({ term: "Exchange year" }));

    expect(changes.courseGrades?.save).toMatchObject([{ term: "Exchange year", termIndex: 2 }]);
  });

  it("inserts a numbered term in numeric order", () => {
    const changes = saveGrade(grades, buildGrade({ term: "Semester 3" }));

    expect(changes.courseGrades?.save).toMatchObject([
      { term: "Semester 10", termIndex: 2 },
      { term: "Semester 3", termIndex: 1 },
    ]);
  });

  it("saves one version of a grade that moves to a new term", () => {
    const changes = saveGrade(grades, { ...laterGrade, term: "Semester 3" });

    expect(changes.courseGrades?.save).toMatchObject([{ id: "later", term: "Semester 3" }]);
  });
});

describe("removeGrade", () => {
  it("keeps the first attempt replaced when the second of three is removed", () => {
    const second = buildGrade({ id: "second", replacedGradeId: "first" });
    const third = buildGrade({ id: "third", replacedGradeId: "second" });

    expect(removeGrade([second, third], second).courseGrades).toMatchObject({
      removeIds: ["second"],
      save: [{ id: "third", replacedGradeId: "first" }],
    });
  });
});

describe("moveTerm", () => {
  it("renumbers the terms in their new order", () => {
    const changes = moveTerm(groupGradesByTerm(grades), 1, 0);

    expect(changes.courseGrades?.save).toMatchObject([
      { id: "later", termIndex: 0 },
      { id: "earlier", termIndex: 1 },
    ]);
  });
});

describe("renameTerm", () => {
  it("keeps the term's index", () => {
    const changes = renameTerm({ name: "Semester 10", grades: [laterGrade] }, "Autumn");

    expect(changes.courseGrades?.save).toMatchObject([{ term: "Autumn", termIndex: 1 }]);
  });
});
