import { findNextClassStart } from "@quadmate/common/campus/freeStatus";
import { HOUR_MS, MINUTE_MS } from "@quadmate/common/dates/durations";
import { addDaysToDate, toLocalDate } from "@quadmate/common/dates/localDate";
import { expandClassSlots } from "@quadmate/common/timetable/expandClassSlots";
import { startOfMinute } from "date-fns/startOfMinute";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Chip } from "../../components/buttons/Chip";
import { IconTile } from "../../components/icons/IconTile";
import { RemoteSwitchRow } from "../../components/lists/RemoteSwitchRow";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useIsConnected } from "../../hooks/useIsConnected";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useNow } from "../../hooks/useNow";
import { useTimetable } from "../../hooks/useTimetable";
import { useLocale } from "../../providers/LocaleProvider";
import { useCurrentUser, useSession } from "../../providers/SessionProvider";
import { useTheme } from "../../providers/ThemeProvider";
import {
  clearFreeStatus,
  createOwnFreeStatusQuery,
  saveFreeStatus,
} from "../../services/campus/freeStatuses";
import { formatDuration } from "../../translations/formatDuration";

const DURATIONS_MS = [30 * MINUTE_MS, HOUR_MS, 2 * HOUR_MS];

export function OwnFreeStatusCard() {
  const { t } = useTranslation("campus");
  const { firestore } = useSession().backend;
  const user = useCurrentUser();
  const { tones } = useTheme();
  const { formatTime } = useLocale();
  const isConnected = useIsConnected();
  // Expiries fall on whole minutes, which is when every list re-checks them.
  const now = startOfMinute(useNow()).getTime();
  const nextClassStart = useNextClassStart(now);
  const until = useLiveQuery(createOwnFreeStatusQuery(firestore, user)).data?.until ?? 0;
  const isFree = user.shareFree && until > now;
  // A duration's chip stays selected as time passes.
  const [savedDurationMs, setSavedDurationMs] = useState<number | null>(null);

  async function saveExpiry(expiry: number) {
    await saveFreeStatus(firestore, user, expiry);
    setSavedDurationMs(expiry === nextClassStart ? null : expiry - now);
  }

  const [selectExpiry] = useAsyncAction(saveExpiry);

  return (
    <View className="rounded-card bg-surface py-1">
      <RemoteSwitchRow
        leading={<IconTile icon="coffee-outline" colors={tones.success} />}
        title={isFree ? t("free.toggleUntil", { time: formatTime(until) }) : t("free.toggle")}
        subtitle={t("free.audience")}
        isChecked={isFree}
        saveValue={(isChecked) =>
          isChecked ? saveExpiry(nextClassStart ?? now + HOUR_MS) : clearFreeStatus(firestore, user)
        }
      />
      {isFree && isConnected && (
        <View className="flex-row flex-wrap gap-x-2 px-4 pb-2">
          {nextClassStart !== null && (
            <Chip
              isOnSurface
              label={t("free.untilNextClass")}
              isSelected={until === nextClassStart}
              onPress={() => selectExpiry(nextClassStart)}
            />
          )}
          {DURATIONS_MS.map((durationMs) => (
            <Chip
              key={durationMs}
              isOnSurface
              label={formatDuration(durationMs)}
              isSelected={durationMs === savedDurationMs}
              onPress={() => selectExpiry(now + durationMs)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

function useNextClassStart(now: number): number | null {
  const { slots, holidays } = useTimetable();
  const startDate = toLocalDate(now);
  const range = { startDate, endDate: addDaysToDate(startDate, 1) };
  return findNextClassStart(expandClassSlots(slots, holidays, range), now);
}
