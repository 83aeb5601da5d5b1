export function MediaEffects() {
  return null;
}
