import { impactAsync, ImpactFeedbackStyle, selectionAsync } from "expo-haptics";

export function playImpactHaptic(): void {
  void impactAsync(ImpactFeedbackStyle.Light);
}

export function playSelectionHaptic(): void {
  void selectionAsync();
}
