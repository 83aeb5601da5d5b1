import { suggestCategory, type Category } from "@quadmate/common/budget/categories";
import { useState } from "react";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";
import { TextField } from "../../../components/inputs/TextField";
import { Sheet } from "../../../components/sheets/Sheet";
import { CategoryGrid } from "../../money/CategoryGrid";
import { CategoryIcon } from "../../money/CategoryIcon";
import type { BillFormControl } from "./useBillForm";

/** The title, beside the category that it suggests until the user picks one. */
export function BillTitleField({ control }: { control: BillFormControl }) {
  const { t } = useTranslation(["splits", "budget"]);
  const [isPickingCategory, setIsPickingCategory] = useState(false);
  const { field } = useController({ control, name: "category" });
  const title = useWatch({ control, name: "title" });
  const category = field.value ?? suggestCategory(title);

  function selectCategory(nextCategory: Category) {
    field.onChange(nextCategory);
    setIsPickingCategory(false);
  }

  return (
    <>
      <TextField
        control={control}
        name="title"
        label={t("bill.title")}
        placeholder={t("bill.titlePlaceholder")}
        returnKeyType="done"
        trailing={
          <Pressable
            role="button"
            aria-label={t("budget:categories.change", {
              category: t(`budget:categories.${category}`),
            })}
            onPress={() => setIsPickingCategory(true)}
            className="size-12 items-center justify-center active:opacity-70"
          >
            <CategoryIcon category={category} size={36} />
          </Pressable>
        }
      />
      {isPickingCategory && (
        <Sheet title={t("budget:categories.label")} onClose={() => setIsPickingCategory(false)}>
          <CategoryGrid value={category} onChange={selectCategory} />
        </Sheet>
      )}
    </>
  );
}
