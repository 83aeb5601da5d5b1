import { mirrorProfile } from "../../server/src/people/mirrorProfile";
import { getUserReference } from "../../server/src/users/userDocuments";
import type { PortraitName } from "./illustrations/portraits";
import { renderPortrait } from "./illustrations/renderIllustrations";
import { seedMedia } from "./seedMedia";
import type { SeedContext } from "./seedPeople";

const PORTRAIT_NAMES: PortraitName[] = ["mira", "jon", "sana", "theo", "lena"];

/** Gives profile photos to Asha's friends. She keeps her initials, as a new user does. */
export async function seedProfiles({ people }: SeedContext): Promise<void> {
  for (const name of PORTRAIT_NAMES) {
    const ownerId = people[name].id;
    const { bytes } = renderPortrait(name);
    const photoUrl = await seedMedia(bytes, { ownerId, audience: { kind: "profile" } });
    await getUserReference(ownerId).update({ photoUrl });
    // The trigger can run after a phone has cached the profile without its photo.
    await mirrorProfile(ownerId);
  }
}
