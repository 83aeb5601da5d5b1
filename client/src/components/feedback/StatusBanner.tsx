import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useIsConnected } from "../../hooks/useIsConnected";
import { useSession } from "../../providers/SessionProvider";
import { Banner, type BannerProps } from "./Banner";
import { useRefusedChanges } from "./useRefusedChanges";

/** Shows the most urgent of: storage full, damaged data, sign-in expired, offline, refused changes. */
export function StatusBanner({ offlineMessage }: { offlineMessage?: string }) {
  const banner = useStatusBanner(offlineMessage);
  return banner && <Banner {...banner} className="mx-4 mb-3" />;
}

function useStatusBanner(offlineMessage: string | undefined): BannerProps | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { state, records, outbox } = useSession();
  const isConnected = useIsConnected();
  const isExpired = useStore(state, ({ authStatus }) => authStatus === "expired");
  const hasCorruptionNotice = useStore(state, (session) => session.hasCorruptionNotice);
  const hasRecordStorageError = useStore(records.state, ({ hasStorageError }) => hasStorageError);
  const hasOutboxStorageError = useStore(outbox.state, ({ hasStorageError }) => hasStorageError);
  const { refusedCount, reviewRefusals } = useRefusedChanges();

  if (hasRecordStorageError || hasOutboxStorageError) {
    return {
      tone: "danger",
      icon: "database-alert-outline",
      title: t("status.storageFull"),
      message: t("status.storageFullMessage"),
    };
  }
  if (hasCorruptionNotice) {
    return {
      tone: "warning",
      icon: "database-alert-outline",
      title: t("status.corrupt"),
      message: t("status.corruptMessage"),
      action: {
        label: t("status.dismiss"),
        onPress: () => state.setState({ hasCorruptionNotice: false }),
      },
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
  if (refusedCount > 0) {
    return {
      tone: "danger",
      icon: "sync-alert",
      title: t("status.syncFailed", { count: refusedCount }),
      action: { label: t("status.review"), onPress: reviewRefusals },
    };
  }
  return null;
}
