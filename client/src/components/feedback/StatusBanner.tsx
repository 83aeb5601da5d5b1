import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useIsConnected } from "../../hooks/useIsConnected";
import { useRecordSelector } from "../../hooks/useRecords";
import { useSession } from "../../providers/SessionProvider";
import { Banner, type BannerProps } from "./Banner";

/** Shows the most urgent of: storage full, sign-in expired, offline, refused changes. */
export function StatusBanner({ offlineMessage }: { offlineMessage?: string }) {
  const banner = useStatusBanner(offlineMessage);
  return banner && <Banner {...banner} className="mx-4 mb-3" />;
}

function useStatusBanner(offlineMessage: string | undefined): BannerProps | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { state, records, outbox, sync } = useSession();
  const isConnected = useIsConnected();
  const isExpired = useStore(state, ({ authStatus }) => authStatus === "expired");
  const hasRecordStorageError = useStore(records.state, ({ hasStorageError }) => hasStorageError);
  const hasOutboxStorageError = useStore(outbox.state, ({ hasStorageError }) => hasStorageError);
  const failedCount = useRecordSelector(
    (store) => store.listUnsyncedEntries().filter(({ status }) => status === "failed").length,
  );

  if (hasRecordStorageError || hasOutboxStorageError) {
    return {
      tone: "danger",
      icon: "database-alert-outline",
      title: t("status.storageFull"),
      message: t("status.storageFullMessage"),
    };
  }
  if (isExpired) {
    return {
      tone: "warning",
      icon: "account-alert-outline",
      title: t("status.expired"),
      message: t("status.expiredMessage"),
      action: { label: t("status.signIn"), onPress: () => navigation.navigate("SignIn") },
    };
  }
  if (!isConnected) {
    return {
      tone: "warning",
      icon: "cloud-off-outline",
      title: t("status.offline"),
      message: offlineMessage ?? t("status.offlineMessage"),
    };
  }
  if (failedCount > 0) {
    return {
      tone: "danger",
      icon: "sync-alert",
      title: t("status.syncFailed", { count: failedCount }),
      action: { label: t("status.retry"), onPress: () => sync.retryFailedEntries() },
    };
  }
  return null;
}
