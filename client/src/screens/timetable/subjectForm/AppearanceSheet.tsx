import { SUBJECT_ICON_NAMES } from "@quadmate/common/timetable/subjectAppearance";
import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { Button } from "../../../components/buttons/Button";
import { IconTile } from "../../../components/icons/IconTile";
import { Field } from "../../../components/inputs/Field";
import { Sheet } from "../../../components/sheets/Sheet";
import { useTheme } from "../../../providers/ThemeProvider";

interface AppearanceSheetProps {
  colorIndex: number;
  iconName: string;
  onChangeColor: (colorIndex: number) => void;
  onChangeIcon: (iconName: string) => void;
  onClose: () => void;
}

export function AppearanceSheet({ colorIndex, iconName, onClose, ...props }: AppearanceSheetProps) {
  const { t } = useTranslation(["timetable", "common"]);
  const { getSubjectColors } = useTheme();

  return (
    <Sheet
      title={t("subjectForm.appearance")}
      onClose={onClose}
      footer={<Button label={t("common:actions.done")} onPress={onClose} />}
    >
      <OptionGroup label={t("subjectForm.color")}>
        {t("colorNames", { returnObjects: true }).map((colorName, index) => (
          <Option
            key={colorName}
            label={colorName}
            className="w-1/4"
            isSelected={index === colorIndex}
            onPress={() => props.onChangeColor(index)}
          >
            <View
              className="h-10 items-center justify-center rounded-xl"
              style={{ backgroundColor: getSubjectColors(index).soft }}
            >
              <View
                className="size-5 rounded-full"
                style={{ backgroundColor: getSubjectColors(index).strong }}
              />
            </View>
          </Option>
        ))}
      </OptionGroup>
      <OptionGroup label={t("subjectForm.icon")}>
        {SUBJECT_ICON_NAMES.map((name) => (
          <Option
            key={name}
            label={t(`iconNames.${name}`)}
            className="w-12"
            isSelected={name === iconName}
            onPress={() => props.onChangeIcon(name)}
          >
            <IconTile icon={name} colors={getSubjectColors(colorIndex)} />
          </Option>
        ))}
      </OptionGroup>
    </Sheet>
  );
}

function OptionGroup({ label, children }: PropsWithChildren<{ label: string }>) {
  return (
    <Field label={label}>
      <View
        role="radiogroup"
        className="flex-row flex-wrap justify-center rounded-card bg-surface p-2"
      >
        {children}
      </View>
    </Field>
  );
}

interface OptionProps {
  label: string;
  className: string;
  isSelected: boolean;
  onPress: () => void;
}

function Option({
  label,
  className,
  isSelected,
  onPress,
  children,
}: PropsWithChildren<OptionProps>) {
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className={`rounded-control border-2 p-0.5 active:opacity-70 ${isSelected ? "border-text" : "border-transparent"} ${className}`}
    >
      {children}
    </Pressable>
  );
}
