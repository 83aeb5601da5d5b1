import { DAY_MS } from "@quadmate/common/dates/durations";
import type { User } from "@quadmate/common/users/user";
import { createTestAccount } from "../fixtures/createTestAccount";

/** Differs from `TEST_COLLEGE`, so that accounts that tests create stay out of the seeded campus. */
export const SEED_COLLEGE = {
  collegeId: "3d1697da-8730-5f2b-8a7a-5880e14d76ef",
  collegeName: "Indian Institute of Technology Delhi",
};

const OTHER_COLLEGE = {
  collegeId: "611f9dd4-1ea8-5051-930c-04d4f86ebd23",
  collegeName: "Technische Universität München",
};

export type SeedPeople = Awaited<ReturnType<typeof seedPeople>>;

export interface SeedContext {
  now: number;
  people: SeedPeople;
}

export async function seedPeople(now: number) {
  async function createPerson(
    id: string,
    displayName: string,
    course: string | null,
    overrides: Partial<User> = {},
  ): Promise<User> {
    const createdAt = now - 150 * DAY_MS;
    const fields = { id, displayName, course, createdAt, ...SEED_COLLEGE, ...overrides };
    return (await createTestAccount(fields)).user;
  }

  return {
    asha: await createPerson("asha", "Asha Rao", "Computer Science"),
    mira: await createPerson("mira", "Mira Kapoor", "Design", { shareFree: true }),
    jon: await createPerson("jon", "Jon Okafor", "Physics", { shareFree: true }),
    sana: await createPerson("sana", "Sana Ali", "Economics", { shareFree: true }),
    theo: await createPerson("theo", "Theo Hart", "Mechanical", { shareFree: true }),
    lena: await createPerson("lena", "Lena Vogel", "Architecture", OTHER_COLLEGE),
    spammer: await createPerson("essays", "Quick Essays", null, { createdAt: now - DAY_MS }),
    moderator: await createPerson("moderator", "Noor Haddad", null, { role: "moderator" }),
  };
}
