import fc from "fast-check";
import { calculateGpa, projectTarget, sumGradedCredits } from "./calculateGpa";

const PROPERTY_OPTIONS = { seed: 6, numRuns: 2000 };
const gradesArbitrary = fc.array(
  fc.record({
    gradePoint: fc.integer({ min: 0, max: 1000 }).map((hundredths) => hundredths / 100),
    credits: fc.integer({ min: 1, max: 60 }).map((halves) => halves / 2),
  }),
  { minLength: 1 },
);

/** Sums hundredths of a grade point and half credits without floating point. */
function sumExactly(grades: { gradePoint: number; credits: number }[]) {
  let points = 0n;
  let credits = 0n;
  for (const grade of grades) {
    points += BigInt(Math.round(grade.gradePoint * 100)) * BigInt(grade.credits * 2);
    credits += BigInt(grade.credits * 2);
  }
  return { points, credits };
}

describe("calculateGpa", () => {
  it("acceptance check 6: gives 8.33 for 9 (4 credits) and 7 (2 credits)", () => {
    expect(
      calculateGpa([
        { gradePoint: 9, credits: 4 },
        { gradePoint: 7, credits: 2 },
      ]),
    ).toBe(8.33);
  });

  it.each([
    [8.325, 8.33],
    [1.005, 1.01],
    [2.675, 2.68],
    [3.664, 3.66],
  ])("rounds %d to %d", (gradePoint, expected) => {
    expect(calculateGpa([{ gradePoint, credits: 3 }])).toBe(expected);
  });

  it.each(["pass", "fail"] as const)("excludes a %s result", (gradePoint) => {
    expect(
      calculateGpa([
        { gradePoint: 8, credits: 4 },
        { gradePoint, credits: 4 },
      ]),
    ).toBe(8);
  });

  it("includes a grade of 0", () => {
    expect(
      calculateGpa([
        { gradePoint: 8, credits: 4 },
        { gradePoint: 0, credits: 4 },
      ]),
    ).toBe(4);
  });

  it("returns null without a numeric grade", () => {
    expect(calculateGpa([{ gradePoint: "pass", credits: 2 }])).toBeNull();
  });

  it("agrees with exact integer arithmetic", () => {
    const property = fc.property(gradesArbitrary, (grades) => {
      const { points, credits } = sumExactly(grades);
      const expectedHundredths = (2n * points + credits) / (2n * credits);

      expect(calculateGpa(grades)).toBe(Number(expectedHundredths) / 100);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe("sumGradedCredits", () => {
  it("adds fractional credits exactly", () => {
    expect(
      sumGradedCredits([
        { gradePoint: 8, credits: 1.1 },
        { gradePoint: 8, credits: 2.2 },
      ]),
    ).toBe(3.3);
  });
});

describe("projectTarget", () => {
  const grades = [7.85, 8.35, 8.2, 8.9].map((gradePoint) => ({ gradePoint, credits: 20 }));

  it("gives the GPA required over the upcoming credits", () => {
    expect(projectTarget(grades, { targetCgpa: 8.5, upcomingCredits: 20 }, 10)).toEqual({
      status: "reachable",
      requiredGpa: 9.2,
    });
  });

  it("treats a target that requires the scale's maximum as reachable", () => {
    expect(projectTarget(grades, { targetCgpa: 8.66, upcomingCredits: 20 }, 10)).toEqual({
      status: "reachable",
      requiredGpa: 10,
    });
  });

  it("gives the maximum CGPA for an unreachable target", () => {
    expect(projectTarget(grades, { targetCgpa: 9, upcomingCredits: 20 }, 10)).toEqual({
      status: "unreachable",
      maxCgpa: 8.66,
    });
  });

  it("reports a target that any result meets", () => {
    expect(projectTarget(grades, { targetCgpa: 6, upcomingCredits: 20 }, 10)).toEqual({
      status: "guaranteed",
    });
  });

  it("requires the lowest two-decimal GPA that reaches the target", () => {
    const property = fc.property(
      gradesArbitrary,
      fc.integer({ min: 100, max: 1000 }),
      (earlierGrades, targetHundredths) => {
        const target = { targetCgpa: targetHundredths / 100, upcomingCredits: 21 };
        const projection = projectTarget(earlierGrades, target, 10);
        fc.pre(projection.status === "reachable");
        function reachesTarget(gradePoint: number): boolean {
          const { points, credits } = sumExactly([...earlierGrades, { gradePoint, credits: 21 }]);
          return points >= BigInt(targetHundredths) * credits;
        }

        expect(reachesTarget(projection.requiredGpa)).toBe(true);
        expect(reachesTarget(projection.requiredGpa - 0.01)).toBe(false);
      },
    );

    fc.assert(property, PROPERTY_OPTIONS);
  });
});
