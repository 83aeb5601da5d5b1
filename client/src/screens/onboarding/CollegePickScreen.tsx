import { useTranslation } from "react-i18next";
import { Screen } from "../../components/layout/Screen";
import type { SignedOutScreenProps } from "../../routes/signedOutParams";
import { StepHeading } from "../account/StepHeading";
import { CollegePicker } from "../colleges/CollegePicker";
import { OnboardingProgress } from "./OnboardingProgress";

export function CollegePickScreen({ navigation, route }: SignedOutScreenProps<"CollegePick">) {
  const { t } = useTranslation(["account", "common"]);
  return (
    <Screen title={<OnboardingProgress stepNumber={2} />}>
      <CollegePicker
        heading={<StepHeading title={t("college.title")} message={t("college.message")} />}
        submitLabel={t("common:actions.continue")}
        onSubmit={(college, collegeName) =>
          navigation.navigate("NameAndCourse", { ...route.params, college, collegeName })
        }
      />
    </Screen>
  );
}
