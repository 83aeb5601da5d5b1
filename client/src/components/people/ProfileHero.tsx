import type { PropsWithChildren } from "react";
import { View } from "react-native";
import type { DisplayedProfile } from "../../hooks/useProfiles";
import { Avatar } from "../avatars/Avatar";
import { HeroCard } from "../layout/Card";
import { Text } from "../text/Text";

const LONG_NAME_LENGTH = 22;

/** A person's photo, name, course and college. `children` are badges. */
export function ProfileHero({
  person,
  children,
}: PropsWithChildren<{ person: Omit<DisplayedProfile, "status"> }>) {
  return (
    <HeroCard className="overflow-hidden">
      <View className="absolute left-0 top-0 size-28 rounded-br-[112px] bg-white/5" />
      <View className="absolute right-7 top-8 size-6 rounded-tr-[24px] bg-hero-success" />
      <View className="absolute left-9 top-[92px] size-5 rounded-bl-[20px] bg-hero-warning" />
      <View className="absolute right-12 top-28 size-4 rounded bg-hero-danger" />
      <View className="items-center gap-3 py-2">
        <View className="rounded-full bg-white/15 p-1.5">
          <Avatar name={person.displayName} photoUrl={person.photoUrl} size={112} />
        </View>
        <View className="gap-1 self-stretch">
          <Text
            role="heading"
            variant={person.displayName.length > LONG_NAME_LENGTH ? "heading" : "title"}
            color="on-hero"
            className="text-center"
          >
            {person.displayName}
          </Text>
          {person.course !== null && (
            <Text bold color="on-hero" className="text-center">
              {person.course}
            </Text>
          )}
          <Text variant="small" color="on-hero-muted" className="text-center">
            {person.collegeName}
          </Text>
        </View>
        {children}
      </View>
    </HeroCard>
  );
}
