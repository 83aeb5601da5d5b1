import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useTheme } from "../../providers/ThemeProvider";
import type { ColorName } from "../../theme/theme";
import { ProgressRing } from "../charts/ProgressRing";
import { Icon } from "../icons/Icon";

const MIN_VISIBLE_PROGRESS = 0.04;

export function UploadRing({ progress, color }: { progress: number; color: ColorName }) {
  const { t } = useTranslation("media");
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t("photo.uploading")}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
    >
      <ProgressRing
        size={38}
        strokeWidth={3}
        progress={Math.max(progress, MIN_VISIBLE_PROGRESS)}
        color={colors[color]}
        trackColor={`${colors[color]}4D`}
      >
        <Icon name="arrow-up" size={20} color={color} />
      </ProgressRing>
    </View>
  );
}
