import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../buttons/Button";
import { Sheet } from "./Sheet";

export interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export function ConfirmSheet(props: ConfirmOptions & { onResult: (isConfirmed: boolean) => void }) {
  const { t } = useTranslation();
  return (
    <Sheet title={props.title} message={props.message} onClose={() => props.onResult(false)}>
      <View className="gap-2 pt-1">
        <Button
          variant={props.isDestructive ? "danger" : "primary"}
          label={props.confirmLabel}
          onPress={() => props.onResult(true)}
        />
        <Button
          variant="neutral"
          label={props.cancelLabel ?? t("actions.cancel")}
          onPress={() => props.onResult(false)}
        />
      </View>
    </Sheet>
  );
}
