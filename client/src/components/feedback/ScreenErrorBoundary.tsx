import { useNavigation } from "@react-navigation/native";
import type { PropsWithChildren } from "react";
import { ErrorBoundary, type FallbackProps } from "react-error-boundary";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../buttons/Button";
import { EmptyState } from "./EmptyState";

export function ScreenErrorBoundary({ children }: PropsWithChildren<{ screenName: string }>) {
  return <ErrorBoundary FallbackComponent={CrashFallback}>{children}</ErrorBoundary>;
}

function CrashFallback({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="flex-1 justify-center bg-background p-4">
      <EmptyState
        icon="alert-outline"
        tone="danger"
        title={t("states.crashTitle")}
        message={t("states.crashMessage")}
      >
        <Button label={t("actions.retry")} onPress={resetErrorBoundary} />
        {navigation.canGoBack() && (
          <Button variant="link" label={t("actions.back")} onPress={() => navigation.goBack()} />
        )}
      </EmptyState>
    </View>
  );
}
