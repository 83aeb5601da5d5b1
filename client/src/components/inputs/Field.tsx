import { useEffect, type PropsWithChildren } from "react";
import { AccessibilityInfo, Platform, View } from "react-native";
import { Icon } from "../icons/Icon";
import { Text } from "../text/Text";

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  className?: string;
}

/** A label above `children`, and the error or hint below. */
export function Field({ className = "", ...props }: PropsWithChildren<FieldProps>) {
  return (
    <View className={`gap-1.5 ${className}`}>
      <Text variant="small" bold color="text-muted" className="px-1.5">
        {props.label}
      </Text>
      {props.children}
      <FieldError message={props.error} />
      {props.hint !== undefined && !props.error && (
        <Text variant="small" color="text-muted" className="px-1.5">
          {props.hint}
        </Text>
      )}
    </View>
  );
}

export function FieldError({ message }: { message: string | null | undefined }) {
  // `aria-live` has an effect only on Android.
  useEffect(() => {
    if (message && Platform.OS === "ios") AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <View accessible role="alert" aria-live="polite" className="flex-row gap-1.5 px-1.5">
      <Icon name="alert-circle" size={18} color="danger" />
      <Text variant="small" bold color="danger" className="shrink">
        {message}
      </Text>
    </View>
  );
}
