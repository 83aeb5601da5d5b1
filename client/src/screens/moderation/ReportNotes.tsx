import type { Report } from "@quadmate/common/moderation/report";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/buttons/Button";
import { Text } from "../../components/text/Text";

const COLLAPSED_NOTE_COUNT = 3;

export function ReportNotes({ reports }: { reports: readonly Report[] }) {
  const { t } = useTranslation("moderation");
  const [isExpanded, setIsExpanded] = useState(false);
  const notes = [...new Set(reports.flatMap((report) => report.note ?? []))];
  const visibleNotes = isExpanded ? notes : notes.slice(0, COLLAPSED_NOTE_COUNT);
  if (notes.length === 0) return null;

  return (
    <View className="gap-1 border-l-2 border-border pl-3">
      <Text variant="caption" bold color="text-muted">
        {t("notes.title", { count: notes.length })}
      </Text>
      {visibleNotes.map((note) => (
        <Text key={note} variant="small">
          {t("notes.quote", { note })}
        </Text>
      ))}
      {visibleNotes.length < notes.length && (
        <Button
          variant="link"
          label={t("notes.showAll", { count: notes.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}
