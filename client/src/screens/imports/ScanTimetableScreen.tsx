import { findShortCode } from "@quadmate/common/codes/findShortCode";
import { formatShortCode } from "@quadmate/common/codes/shortCode";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { Button } from "../../components/buttons/Button";
import { showToast } from "../../components/feedback/showToast";
import { StatusBanner } from "../../components/feedback/StatusBanner";
import { ShortCodeField, shortCodeFieldSchema } from "../../components/inputs/ShortCodeField";
import { Screen } from "../../components/layout/Screen";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { playImpactHaptic } from "../../platform/haptics";
import { useSession } from "../../providers/SessionProvider";
import type { ScreenProps } from "../../routes/routeParams";
import { fetchSharedTimetable } from "../../services/imports/fetchSharedTimetable";
import { getErrorMessage } from "../../translations/getErrorMessage";
import { ScannerCard } from "./ScannerCard";

const codeFormSchema = z.object({ code: shortCodeFieldSchema });

export function ScanTimetableScreen({ navigation }: ScreenProps<"ScanTimetable">) {
  const { t } = useTranslation("imports");
  const session = useSession();
  const form = useSchemaForm(codeFormSchema, { code: "" });
  const { isSubmitting } = form.formState;
  const lastScannedText = useRef("");

  const submitCode = form.handleSubmit(async ({ code }) => {
    try {
      await fetchSharedTimetable(session, code);
      if (navigation.isFocused()) navigation.navigate("SharedTimetable", { code });
    } catch (error) {
      form.setError("code", { message: getErrorMessage(error) });
    }
  });

  function handleScan(text: string) {
    if (isSubmitting || text === lastScannedText.current) return;
    lastScannedText.current = text;
    const code = findShortCode(text);
    if (!code) {
      showToast({ message: t("scan.unrelatedQr"), icon: "qrcode-remove" }, "top");
      return;
    }
    playImpactHaptic();
    form.setValue("code", formatShortCode(code));
    void submitCode();
  }

  return (
    <Screen
      title={t("scan.title")}
      footer={
        <>
          <ShortCodeField
            control={form.control}
            name="code"
            label={t("scan.codeLabel")}
            className="pb-1"
            onSubmitEditing={submitCode}
          />
          <Button label={t("scan.preview")} isLoading={isSubmitting} onPress={submitCode} />
        </>
      }
    >
      <StatusBanner offlineMessage={t("scan.offline")} />
      <ScannerCard onScan={handleScan} />
    </Screen>
  );
}
