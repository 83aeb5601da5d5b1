import { CATEGORIES, type Category } from "@quadmate/common/budget/categories";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { Text } from "../../components/text/Text";
import { playSelectionHaptic } from "../../platform/haptics";
import { CategoryIcon } from "./CategoryIcon";

interface CategoryGridProps {
  value: Category;
  onChange: (category: Category) => void;
}

export function CategoryGrid({ value, onChange }: CategoryGridProps) {
  const { t } = useTranslation("budget");

  function selectCategory(category: Category) {
    playSelectionHaptic();
    onChange(category);
  }

  return (
    <View
      role="radiogroup"
      aria-label={t("categories.label")}
      className="flex-row flex-wrap rounded-card bg-surface p-2"
    >
      {CATEGORIES.map((category) => {
        const isSelected = category === value;
        return (
          <Pressable
            key={category}
            role="radio"
            aria-checked={isSelected}
            onPress={() => selectCategory(category)}
            className="w-1/4 items-center gap-0.5 py-1.5 active:opacity-70"
          >
            <View
              className={`rounded-[18px] border-2 p-[3px] ${isSelected ? "border-accent" : "border-surface"}`}
            >
              <CategoryIcon category={category} size={44} />
            </View>
            <Text
              variant="caption"
              bold
              color={isSelected ? "accent" : "text-muted"}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {t(`categories.${category}`)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
