import { useIsFocused } from "@react-navigation/native";
import { useState, type PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { Linking, ScrollView, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { Button } from "../../components/buttons/Button";
import { EmptyState } from "../../components/feedback/EmptyState";
import { Text } from "../../components/text/Text";
import { useServices } from "../../providers/ServicesProvider";
import { useTheme } from "../../providers/ThemeProvider";
import { useCameraPermission } from "./useCameraPermission";

const FRAME_CORNERS_PATH =
  "M14 32V22a8 8 0 0 1 8-8h10M68 14h10a8 8 0 0 1 8 8v10M86 68v10a8 8 0 0 1-8 8H68M32 86H22a8 8 0 0 1-8-8V68";

/** The viewfinder, or the reason why there is none. It fills the available height. */
export function ScannerCard({ onScan }: { onScan: (text: string) => void }) {
  const { t } = useTranslation(["imports", "common"]);
  const { QrScanner } = useServices();
  const { permissionState, requestPermission } = useCameraPermission();
  const [hasCameraError, setHasCameraError] = useState(false);
  const isFocused = useIsFocused();

  if (permissionState === "blocked") {
    return (
      <CameraNotice
        title={t("scan.deniedTitle")}
        actionLabel={t("common:actions.openPhoneSettings")}
        onAction={() => Linking.openSettings()}
      />
    );
  }
  if (permissionState === "denied") {
    return (
      <CameraNotice
        title={t("scan.deniedTitle")}
        actionLabel={t("scan.allowCamera")}
        onAction={requestPermission}
      />
    );
  }
  if (hasCameraError) {
    return (
      <CameraNotice
        title={t("scan.unavailableTitle")}
        actionLabel={t("common:actions.retry")}
        onAction={() => setHasCameraError(false)}
      />
    );
  }
  return (
    <Viewfinder>
      {permissionState === "granted" && isFocused && (
        <QrScanner onScan={onScan} onError={() => setHasCameraError(true)} />
      )}
    </Viewfinder>
  );
}

function Viewfinder({ children }: PropsWithChildren) {
  const { t } = useTranslation("imports");
  const { colors } = useTheme();
  return (
    <View className="mx-4 flex-1 overflow-hidden rounded-hero bg-hero">
      {children}
      <View aria-hidden className="flex-1">
        <Svg width="100%" height="100%" viewBox="0 0 100 100">
          <Path
            d={FRAME_CORNERS_PATH}
            fill="none"
            stroke={colors["on-hero"]}
            strokeWidth={1.4}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      <View className="mx-4 mb-4 self-center rounded-card bg-black/60 px-4 py-2">
        <Text variant="small" bold color="on-hero" className="text-center">
          {t("scan.hint")}
        </Text>
      </View>
    </View>
  );
}

function CameraNotice(props: { title: string; actionLabel: string; onAction: () => void }) {
  const { t } = useTranslation("imports");
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      className="mx-4 flex-1 rounded-hero bg-surface"
      contentContainerClassName="grow justify-center"
    >
      <EmptyState icon="camera-off-outline" title={props.title} message={t("scan.typeInstead")}>
        <Button variant="link" label={props.actionLabel} onPress={props.onAction} />
      </EmptyState>
    </ScrollView>
  );
}
