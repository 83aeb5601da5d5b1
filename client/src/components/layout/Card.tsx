import { View, type ViewProps } from "react-native";

export function Card({ className = "", ...props }: ViewProps) {
  return <View className={`rounded-card bg-surface p-4 ${className}`} {...props} />;
}

/** The dark card that holds a screen's answer. Its text uses the `on-hero` and `hero-` colours. */
export function HeroCard({ className = "", ...props }: ViewProps) {
  return <View className={`rounded-hero bg-hero p-4 ${className}`} {...props} />;
}
