import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View, type LayoutChangeEvent } from "react-native";
import { Icon } from "../../components/icons/Icon";
import { IconTile } from "../../components/icons/IconTile";
import { Text, type TextProps } from "../../components/text/Text";
import { useLocale } from "../../providers/LocaleProvider";
import { useTheme } from "../../providers/ThemeProvider";
import { SamplePortrait } from "./SamplePortrait";

const SIZE = { width: 340, height: 304 };
const MAX_SCALE = 1.15;

/** Two shares of a pizza, by the phone's currency. */
const SAMPLE_AMOUNTS: Record<string, string> = { INR: "+₹640", EUR: "+€12", GBP: "+£10" };
const DEFAULT_SAMPLE_AMOUNT = "+$14";

/** Three tilted cards, drawn at a fixed size and scaled to the available space. */
export function WelcomeIllustration() {
  const { t } = useTranslation("account", { keyPrefix: "welcome.sample" });
  const { getSubjectColors } = useTheme();
  const { currencyCode } = useLocale();
  const [scale, setScale] = useState(1);

  function fitToLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    setScale(Math.min(MAX_SCALE, layout.width / SIZE.width, layout.height / SIZE.height));
  }

  return (
    <View aria-hidden onLayout={fitToLayout} className="min-h-24 grow items-center justify-center">
      <View className="absolute justify-between py-1.5" style={{ ...SIZE, transform: [{ scale }] }}>
        <View className="-rotate-2 gap-2.5 rounded-card bg-surface p-3.5">
          <SampleRow
            leading={<View className="h-10 w-1 rounded-full bg-accent" />}
            title={t("subject")}
            details={t("classDetails")}
          >
            <View className="rounded-full bg-success-soft px-2.5 py-1">
              <SampleText variant="caption" bold color="success">
                {t("skippable")}
              </SampleText>
            </View>
          </SampleRow>
          <SampleMarkButtons />
        </View>
        <View className="ml-9 rotate-2 rounded-card bg-surface p-3.5">
          <SampleRow
            leading={<IconTile icon="pizza" colors={getSubjectColors(2)} />}
            title={t("bill")}
            details={t("billDetails")}
          >
            <SampleText bold color="success">
              {SAMPLE_AMOUNTS[currencyCode ?? ""] ?? DEFAULT_SAMPLE_AMOUNT}
            </SampleText>
          </SampleRow>
        </View>
        <View className="mr-9 -rotate-1 rounded-card bg-surface p-3.5">
          <SampleRow leading={<SamplePortrait />} title={t("friend")} details={t("friendDetails")}>
            <Icon name="chat-outline" color="accent" />
          </SampleRow>
        </View>
      </View>
    </View>
  );
}

function SampleText(props: TextProps) {
  return <Text allowFontScaling={false} {...props} />;
}

interface SampleRowProps {
  leading: ReactNode;
  title: string;
  details: string;
  children: ReactNode;
}

function SampleRow({ leading, title, details, children }: SampleRowProps) {
  return (
    <View className="flex-row items-center gap-3">
      {leading}
      <View className="flex-1">
        <SampleText bold>{title}</SampleText>
        <SampleText variant="small" color="text-muted">
          {details}
        </SampleText>
      </View>
      {children}
    </View>
  );
}

function SampleMarkButtons() {
  const { t } = useTranslation("account", { keyPrefix: "welcome.sample" });
  const className = "h-11 flex-1 flex-row items-center justify-center gap-2 rounded-control";
  return (
    <View className="flex-row items-center gap-2">
      <View className={`${className} bg-success`}>
        <Icon name="check-bold" size={16} color="surface" />
        <SampleText bold color="surface">
          {t("attended")}
        </SampleText>
      </View>
      <View className={`${className} bg-background`}>
        <Icon name="close-thick" size={16} color="text-muted" />
        <SampleText bold color="text-muted">
          {t("skipped")}
        </SampleText>
      </View>
      <View className="px-2">
        <Icon name="dots-horizontal" color="text-muted" />
      </View>
    </View>
  );
}
