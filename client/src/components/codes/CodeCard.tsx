import { formatShortCode } from "@quadmate/common/codes/shortCode";
import { lazy, Suspense } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { useTheme } from "../../providers/ThemeProvider";
import { IconButton } from "../buttons/IconButton";
import { copyText } from "../feedback/copyText";
import { Skeleton, SkeletonBlock } from "../feedback/Skeleton";
import { HeroCard } from "../layout/Card";
import { Text } from "../text/Text";

/** Loaded on first use, because it imports a CSS parser that would slow every launch. */
const QRCode = lazy(() => import("react-native-qrcode-svg"));

const MAX_QR_SIZE = 184;
const QUIET_ZONE_SIZE = 24;

interface CodeCardProps {
  /** Without its hyphen. */
  code: string;
  /** What the QR encodes. Defaults to the formatted code. */
  qrValue?: string;
  /** A line below the code, such as its expiry. */
  caption?: string;
}

function useQrSize(): number {
  return Math.min(MAX_QR_SIZE, Math.round(useWindowDimensions().height / 4));
}

/** A short code as a QR and as text, with a button that copies it. */
export function CodeCard({ code, qrValue, caption }: CodeCardProps) {
  const { t } = useTranslation("imports");
  const { colors } = useTheme();
  const qrSize = useQrSize();
  const formattedCode = formatShortCode(code);

  return (
    <HeroCard className="items-center gap-3 py-6">
      {/* Scanners need dark modules on white in both colour schemes. */}
      <View
        accessible
        role="img"
        aria-label={t("code.qrLabel", { characters: [...code].join(" ") })}
        className="rounded-card bg-white"
        style={{ padding: QUIET_ZONE_SIZE }}
      >
        <Suspense fallback={<View style={{ width: qrSize, height: qrSize }} />}>
          <QRCode value={qrValue ?? formattedCode} size={qrSize} color={colors.hero} />
        </Suspense>
      </View>
      <View className="flex-row items-center gap-3 pt-1">
        <Text
          testID="short-code"
          variant="title"
          color="on-hero"
          numberOfLines={1}
          adjustsFontSizeToFit
          className="shrink"
          style={{ letterSpacing: 1 }}
        >
          {formattedCode}
        </Text>
        <IconButton
          icon="content-copy"
          color="on-hero"
          className="bg-white/15"
          label={t("code.copy")}
          onPress={() => copyText(formattedCode)}
        />
      </View>
      {caption !== undefined && (
        <Text variant="small" color="on-hero-muted" className="text-center">
          {caption}
        </Text>
      )}
    </HeroCard>
  );
}

export function CodeCardSkeleton() {
  const size = useQrSize() + 2 * QUIET_ZONE_SIZE;
  return (
    <Skeleton>
      <View className="items-center gap-4 rounded-hero bg-surface py-6">
        <View className="rounded-card bg-surface-muted" style={{ width: size, height: size }} />
        <SkeletonBlock className="h-10 w-56 rounded-full" />
        <SkeletonBlock className="h-4 w-36 rounded-full" />
      </View>
    </Skeleton>
  );
}
