import { isPaired, type PairedDevice } from "@quadmate/common/pairing/pairedDevice";
import { useTranslation } from "react-i18next";
import { Banner } from "../../components/feedback/Banner";
import { ListSkeleton } from "../../components/feedback/Skeleton";
import { ListCard } from "../../components/lists/ListCard";
import { ListRow } from "../../components/lists/ListRow";
import { useCanReachServer } from "../../hooks/useCanReachServer";
import type { LiveQueryResult } from "../../hooks/useLiveQuery";
import { PairedDeviceRow } from "./PairedDeviceRow";

interface PairedDeviceListProps {
  queryResult: LiveQueryResult<PairedDevice[]>;
  now: number;
}

export function PairedDeviceList({
  queryResult: { data, error, retry },
  now,
}: PairedDeviceListProps) {
  const { t } = useTranslation(["pairing", "common"]);
  const canReachServer = useCanReachServer();

  if (error) {
    return (
      <Banner
        tone="warning"
        icon="cloud-alert-outline"
        message={t("devices.error")}
        action={{ label: t("common:actions.retry"), onPress: retry }}
      />
    );
  }
  if (!data && canReachServer) return <ListSkeleton rowCount={1} />;

  const devices = (data ?? []).filter((device) => isPaired(device, now));
  const stateName = data ? "empty" : "offline";
  return (
    <ListCard title={t("devices.title")}>
      {devices.map((device) => (
        <PairedDeviceRow key={device.id} device={device} now={now} />
      ))}
      {devices.length === 0 && (
        <ListRow
          icon="laptop"
          title={t(`devices.${stateName}Title`)}
          subtitle={t(`devices.${stateName}Message`)}
        />
      )}
    </ListCard>
  );
}
