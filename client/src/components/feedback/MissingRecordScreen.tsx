import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Button } from "../buttons/Button";
import type { IconName } from "../icons/Icon";
import { Screen } from "../layout/Screen";
import { ScrollContent } from "../layout/ScrollContent";
import { EmptyState } from "./EmptyState";

interface MissingRecordScreenProps {
  icon: IconName;
  title: string;
  message: string;
  isModal?: boolean;
}

/** Replaces a screen whose record has been deleted. */
export function MissingRecordScreen({ isModal, ...content }: MissingRecordScreenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Screen isModal={isModal}>
      <ScrollContent>
        <EmptyState {...content}>
          <Button
            variant="secondary"
            label={t("actions.back")}
            onPress={() => navigation.goBack()}
          />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
