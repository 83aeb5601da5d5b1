import type { SeedContext } from "./seedPeople";

export const seedPosts: (context: SeedContext) => Promise<void> = () => Promise.resolve();
