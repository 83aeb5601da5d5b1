import type { SeedContext } from "./seedPeople";

export const seedProfiles: (context: SeedContext) => Promise<void> = () => Promise.resolve();
