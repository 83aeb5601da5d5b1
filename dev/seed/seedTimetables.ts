import type { SeedContext } from "./seedPeople";

export const seedTimetables: (context: SeedContext) => Promise<void> = () => Promise.resolve();
