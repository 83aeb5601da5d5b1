import type { SeedContext } from "./seedPeople";

export const seedChats: (context: SeedContext) => Promise<void> = () => Promise.resolve();
