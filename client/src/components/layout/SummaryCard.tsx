import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { Text } from "../text/Text";
import { HeroCard } from "./Card";

interface SummaryCardProps {
  header?: ReactNode;
  title: string;
  message: string;
}

export function SummaryCard({
  header,
  title,
  message,
  children,
}: PropsWithChildren<SummaryCardProps>) {
  return (
    <HeroCard className="gap-3">
      {header}
      <View aria-live="polite" className="gap-1">
        <Text role="heading" variant="title" color="on-hero">
          {title}
        </Text>
        <Text color="on-hero-muted">{message}</Text>
      </View>
      {children}
    </HeroCard>
  );
}
