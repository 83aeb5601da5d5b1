import { getNextCollegeChangeAt, isWithinFirstDay } from "@quadmate/common/account/collegeChange";
import type { CollegeChoice } from "@quadmate/common/colleges/addedCollege";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../../components/feedback/EmptyState";
import { showToast } from "../../components/feedback/showToast";
import { SuspendedBanner } from "../../components/feedback/SuspendedBanner";
import { Screen } from "../../components/layout/Screen";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { Text } from "../../components/text/Text";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useIsSuspended } from "../../hooks/useIsSuspended";
import { useNow } from "../../hooks/useNow";
import { useDialogs } from "../../providers/DialogProvider";
import { useLocale } from "../../providers/LocaleProvider";
import { useCurrentUser, useSession } from "../../providers/SessionProvider";
import type { ScreenProps } from "../../routes/routeParams";
import { CollegePicker } from "./CollegePicker";

export function ChangeCollegeScreen({ navigation }: ScreenProps<"ChangeCollege">) {
  const { t } = useTranslation("account", { keyPrefix: "changeCollege" });
  const { backend } = useSession();
  const { confirmAction } = useDialogs();
  const user = useCurrentUser();
  const now = useNow();
  const isSuspended = useIsSuspended();
  const isFirstDay = isWithinFirstDay(user, now);
  const nextChangeAt = getNextCollegeChangeAt(user, now);

  const [changeCollege, isChanging] = useAsyncAction(
    async (college: CollegeChoice, collegeName: string) => {
      if ("id" in college && college.id === user.collegeId) return navigation.goBack();
      const isConfirmed = await confirmAction({
        title: t("confirmTitle", { collegeName }),
        message: t(isFirstDay ? "firstDayConfirmMessage" : "confirmMessage"),
        confirmLabel: t("confirm"),
      });
      if (!isConfirmed) return;
      await backend.callApi("changeCollege", { college });
      navigation.goBack();
      showToast({ message: t("saved", { collegeName }), icon: "bank-outline" });
    },
  );

  const isLocked = (isSuspended || nextChangeAt !== null) && !isChanging;
  const message = t(isFirstDay ? "firstDayMessage" : "message", { collegeName: user.collegeName });
  return (
    <Screen title={t("title")}>
      {isLocked ? (
        <LockedState nextChangeAt={nextChangeAt} />
      ) : (
        <CollegePicker
          heading={
            <Text color="text-muted" className="pb-1">
              {message}
            </Text>
          }
          submitLabel={t("submit")}
          isSubmitting={isChanging}
          onSubmit={changeCollege}
        />
      )}
    </Screen>
  );
}

/** With no `nextChangeAt`, the cause is a suspension. */
function LockedState({ nextChangeAt }: { nextChangeAt: number | null }) {
  const { t } = useTranslation("account", { keyPrefix: "changeCollege" });
  const { formatDate } = useLocale();
  const { collegeName } = useCurrentUser();
  const title =
    nextChangeAt === null
      ? t("suspendedTitle")
      : t("lockedTitle", { date: formatDate(nextChangeAt, "short") });
  return (
    <ScrollContent>
      <SuspendedBanner />
      <EmptyState
        icon="calendar-lock-outline"
        title={title}
        message={t("message", { collegeName })}
      />
    </ScrollContent>
  );
}
