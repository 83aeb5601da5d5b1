import { profileSchema, type Profile } from "@quadmate/common/people/profile";
import { collection, query, where, type Firestore } from "firebase/firestore";
import { toApiError } from "../backend/apiErrors";
import { fetchItems } from "../queries/liveQuery";

/** The rules run once for each id, within Firestore's limit of 1,000 expressions a request. */
export const MAX_BATCH_SIZE = 10;

interface Batch {
  userIds: string[];
  profiles: Promise<Profile[]>;
}

/** Reads the profiles requested in one tick with one query, which is billed one rule lookup. */
export class ProfileBatcher {
  private openBatch: Batch | null = null;

  constructor(private readonly firestore: Firestore) {}

  /** Resolves to null if the account does not exist. */
  async fetchProfile(userId: string): Promise<Profile | null> {
    const batch = this.addToBatch(userId);
    const profiles = await batch.profiles.catch((error: unknown) => {
      // One blocked id denies the whole query, so each is tried alone.
      if (toApiError(error).reason !== "forbidden" || batch.userIds.length === 1) throw error;
      return this.queryProfiles([userId]);
    });
    return profiles.find(({ id }) => id === userId) ?? null;
  }

  private addToBatch(userId: string): Batch {
    if (!this.openBatch || this.openBatch.userIds.length === MAX_BATCH_SIZE) {
      const userIds: string[] = [];
      this.openBatch = { userIds, profiles: this.queryAfterTick(userIds) };
    }
    this.openBatch.userIds.push(userId);
    return this.openBatch;
  }

  private async queryAfterTick(userIds: string[]): Promise<Profile[]> {
    await new Promise<void>((resolve) => setTimeout(resolve, 0));
    if (this.openBatch?.userIds === userIds) this.openBatch = null;
    return this.queryProfiles(userIds);
  }

  private queryProfiles(userIds: string[]): Promise<Profile[]> {
    const profiles = collection(this.firestore, "profiles");
    return fetchItems(query(profiles, where("id", "in", userIds)), profileSchema);
  }
}
