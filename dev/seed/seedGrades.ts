import type { SeedContext } from "./seedPeople";

export const seedGrades: (context: SeedContext) => Promise<void> = () => Promise.resolve();
