import type { SeedContext } from "./seedPeople";

export const seedTasks: (context: SeedContext) => Promise<void> = () => Promise.resolve();
