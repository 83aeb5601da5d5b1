import type { SeedContext } from "./seedPeople";

export const seedMoney: (context: SeedContext) => Promise<void> = () => Promise.resolve();
