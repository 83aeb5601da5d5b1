import { seedCampus } from "../../dev/seed/seedCampus";

export default function seedBackend(): Promise<void> {
  return seedCampus(Date.now());
}
