import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { ListCard } from "../../components/lists/ListCard";
import { ListRow } from "../../components/lists/ListRow";
import { RemoteSwitchRow } from "../../components/lists/RemoteSwitchRow";
import { useCurrentUser, useSession } from "../../providers/SessionProvider";
import { saveFreeSharing } from "../../services/campus/freeStatuses";
import { updateUser } from "../../services/session/userDocument";

export function PrivacyCard() {
  const { t } = useTranslation("settings");
  const navigation = useNavigation();
  const { firestore } = useSession().backend;
  const user = useCurrentUser();

  return (
    <ListCard title={t("privacy.title")}>
      <RemoteSwitchRow
        icon="coffee-outline"
        title={t("privacy.shareFree")}
        isChecked={user.shareFree}
        saveValue={(shareFree) => saveFreeSharing(firestore, user, shareFree)}
      />
      <RemoteSwitchRow
        icon="check-all"
        title={t("privacy.readReceipts")}
        isChecked={user.readReceipts}
        saveValue={(readReceipts) => updateUser(firestore, user.id, { readReceipts })}
      />
      <ListRow
        icon="account-cancel-outline"
        title={t("privacy.blocked")}
        onPress={() => navigation.navigate("BlockedUsers")}
      />
    </ListCard>
  );
}
