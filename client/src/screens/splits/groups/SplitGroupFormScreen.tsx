import { getCurrencyName } from "@quadmate/common/money/currencies";
import { splitOperations } from "@quadmate/common/splits/splitOperations";
import { useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/buttons/Button";
import { StatusBanner } from "../../../components/feedback/StatusBanner";
import { SelectField } from "../../../components/inputs/SelectField";
import { TextField } from "../../../components/inputs/TextField";
import { Screen } from "../../../components/layout/Screen";
import { ScrollContent } from "../../../components/layout/ScrollContent";
import { joinDetails } from "../../../components/text/joinDetails";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { useDiscardGuard } from "../../../hooks/useDiscardGuard";
import { useSchemaForm } from "../../../hooks/useSchemaForm";
import { useServices } from "../../../providers/ServicesProvider";
import type { ScreenProps } from "../../../routes/routeParams";
import { CurrencySheet } from "../../money/CurrencySheet";
import { useDeviceCurrency } from "../../money/useMoney";

const groupFormSchema = splitOperations.createSplitGroup.request.omit({ groupId: true });

export function SplitGroupFormScreen({ navigation }: ScreenProps<"SplitGroupForm">) {
  const { t } = useTranslation(["splits", "budget"]);
  const { backend, generateId } = useServices();
  // Fixed when the form opens, so that a retry after a lost response creates no second group.
  const [groupId] = useState(generateId);
  const [isPickingCurrency, setIsPickingCurrency] = useState(false);
  const form = useSchemaForm(groupFormSchema, { name: "", currency: useDeviceCurrency() });
  const { field: currencyField } = useController({ control: form.control, name: "currency" });
  const leaveForm = useDiscardGuard(form.formState.isDirty);

  const [createGroup, isCreating] = useAsyncAction(
    form.handleSubmit(async (values) => {
      await backend.callApi("createSplitGroup", { ...values, groupId });
      leaveForm(() => navigation.replace("SplitGroup", { groupId }));
    }),
  );

  return (
    <Screen
      isModal
      title={t("groups.new")}
      footer={<Button label={t("groupForm.create")} isLoading={isCreating} onPress={createGroup} />}
    >
      <StatusBanner offlineMessage={t("needsConnection")} />
      <ScrollContent>
        <TextField
          control={form.control}
          name="name"
          label={t("groupForm.name")}
          placeholder={t("groupForm.namePlaceholder")}
          autoFocus
          returnKeyType="done"
        />
        <SelectField
          label={t("budget:currency.label")}
          valueLabel={joinDetails(getCurrencyName(currencyField.value), currencyField.value)}
          hint={t("groupForm.currencyHint")}
          onPress={() => setIsPickingCurrency(true)}
        />
      </ScrollContent>
      {isPickingCurrency && (
        <CurrencySheet
          currency={currencyField.value}
          onChange={currencyField.onChange}
          onClose={() => setIsPickingCurrency(false)}
        />
      )}
    </Screen>
  );
}
