import { v5 as createNameBasedUuid } from "uuid";

const QUADMATE_NAMESPACE = "6f0c1f0e-5b0a-4c5e-9d55-3a7d2b8e41c7";

/** Returns the same UUID for the same `sourceParts` on every device. */
export function deriveId(...sourceParts: (string | number)[]): string {
  return createNameBasedUuid(JSON.stringify(sourceParts), QUADMATE_NAMESPACE);
}
