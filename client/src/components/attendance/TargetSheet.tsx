import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../buttons/Button";
import { Chip } from "../buttons/Chip";
import { SliderField } from "../inputs/SliderField";
import { Card } from "../layout/Card";
import { FormSheet } from "../sheets/FormSheet";

const COMMON_TARGETS = [50, 75, 80, 85];

interface TargetSheetProps {
  targetPct: number;
  onSave: (targetPct: number) => void;
  onClose: () => void;
}

export function TargetSheet({ targetPct, onSave, onClose }: TargetSheetProps) {
  const { t } = useTranslation(["attendance", "common"]);
  const [value, setValue] = useState(targetPct);

  function saveTarget() {
    onSave(value);
    onClose();
  }

  return (
    <FormSheet
      isDirty={value !== targetPct}
      title={t("target.title")}
      message={t("target.message")}
      isDraggable={false}
      onClose={onClose}
      footer={<Button label={t("common:actions.save")} onPress={saveTarget} />}
    >
      <Card>
        <SliderField
          label={t("target.label")}
          value={value}
          min={1}
          max={100}
          onChange={setValue}
        />
      </Card>
      <View className="flex-row flex-wrap justify-center gap-x-1.5">
        {COMMON_TARGETS.map((target) => (
          <Chip
            key={target}
            label={`${target}%`}
            isSelected={target === value}
            onPress={() => setValue(target)}
          />
        ))}
      </View>
    </FormSheet>
  );
}
