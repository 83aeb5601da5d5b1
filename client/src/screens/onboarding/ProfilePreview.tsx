import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Logo } from "../../components/icons/Logo";
import { HeroCard } from "../../components/layout/Card";
import { Text } from "../../components/text/Text";

/** A longer name gets a smaller font, so that it fits in two lines. */
const MAX_TITLE_LENGTH = 20;

interface ProfilePreviewProps {
  name: string;
  course: string;
  collegeName: string;
}

/** A student card that fills in as the form does. */
export function ProfilePreview({ name, course, collegeName }: ProfilePreviewProps) {
  const { t } = useTranslation("account");
  return (
    <HeroCard className="mt-2 min-h-40 justify-between gap-5">
      <View className="flex-row gap-4">
        <Text variant="small" bold color="on-hero-muted" numberOfLines={2} className="flex-1">
          {collegeName}
        </Text>
        <Logo size={36} />
      </View>
      <View>
        <Text
          variant={name.length > MAX_TITLE_LENGTH ? "heading" : "title"}
          color={name ? "on-hero" : "on-hero-muted"}
          numberOfLines={2}
        >
          {name || t("profile.namePlaceholder")}
        </Text>
        {course !== "" && (
          <Text bold color="hero-success" numberOfLines={2}>
            {course}
          </Text>
        )}
      </View>
    </HeroCard>
  );
}
