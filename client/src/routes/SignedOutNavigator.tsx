export function SignedOutNavigator() {
  return null;
}
