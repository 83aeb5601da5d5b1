import type { SeedContext } from "./seedPeople";

export const seedReports: (context: SeedContext) => Promise<void> = () => Promise.resolve();
