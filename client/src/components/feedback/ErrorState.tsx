import { useTranslation } from "react-i18next";
import { getErrorMessage } from "../../translations/getErrorMessage";
import { Button } from "../buttons/Button";
import { EmptyState } from "./EmptyState";

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="cloud-alert-outline"
      tone="warning"
      title={t("states.errorTitle")}
      message={getErrorMessage(error)}
    >
      <Button variant="secondary" label={t("actions.retry")} onPress={onRetry} />
    </EmptyState>
  );
}
