import type { Evidence } from "@quadmate/common/moderation/report";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon, type IconName } from "../../components/icons/Icon";
import { GifView } from "../../components/media/GifView";
import { MediaImage } from "../../components/media/MediaImage";
import { VoicePlayer } from "../../components/media/VoicePlayer";
import { Text } from "../../components/text/Text";

const MAX_IMAGE_SIZE = 220;

export function EvidenceView({ evidence }: { evidence: Evidence | null }) {
  const { t } = useTranslation("moderation");
  return (
    <View className="gap-2 rounded-control bg-background p-3">
      {evidence ? (
        <EvidenceMedia evidence={evidence} />
      ) : (
        <EvidenceNotice icon="delete-clock-outline" message={t("evidence.deleted")} />
      )}
      {evidence?.text ? <Text selectable>{evidence.text}</Text> : null}
    </View>
  );
}

function EvidenceMedia({ evidence }: { evidence: Evidence }) {
  const { t } = useTranslation("moderation");
  const { kind, text, mediaUrl, clipId, durationMs, waveform } = evidence;
  // A profile photo is square and has no stored size.
  const size = {
    width: evidence.width ?? MAX_IMAGE_SIZE,
    height: evidence.height ?? MAX_IMAGE_SIZE,
  };

  if (kind === "viewonce") {
    return <EvidenceNotice icon="numeric-1-circle-outline" message={t("evidence.viewOnce")} />;
  }
  if (clipId !== null) {
    return <GifView {...size} clipId={clipId} mediaUrl={null} maxWidth={MAX_IMAGE_SIZE} />;
  }
  if (mediaUrl === null) {
    return text ? null : <EvidenceNotice icon="delete-outline" message={t("evidence.missing")} />;
  }
  if (durationMs !== null && waveform !== null) {
    return <VoicePlayer mediaUrl={mediaUrl} durationMs={durationMs} waveform={waveform} />;
  }
  return (
    <View className="items-center">
      <MediaImage
        {...size}
        mediaUrl={mediaUrl}
        maxWidth={MAX_IMAGE_SIZE}
        maxHeight={MAX_IMAGE_SIZE}
        borderRadius={12}
        label={t("evidence.photo")}
      />
    </View>
  );
}

function EvidenceNotice({ icon, message }: { icon: IconName; message: string }) {
  return (
    <View className="flex-row items-center gap-2">
      <Icon name={icon} size={22} color="text-muted" />
      <Text variant="small" color="text-muted" className="flex-1">
        {message}
      </Text>
    </View>
  );
}
