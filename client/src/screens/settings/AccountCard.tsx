import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { ListCard } from "../../components/lists/ListCard";
import { ListRow } from "../../components/lists/ListRow";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useTheme } from "../../providers/ThemeProvider";
import { useSignOut } from "./useSignOut";

export function AccountCard() {
  const { t } = useTranslation("settings");
  const navigation = useNavigation();
  const { colors } = useTheme();
  const [signOut, isSigningOut] = useAsyncAction(useSignOut());

  return (
    <ListCard title={t("account.title")}>
      <ListRow
        icon="bank-outline"
        title={t("account.changeCollege")}
        onPress={() => navigation.navigate("ChangeCollege")}
      />
      <ListRow
        icon="key-outline"
        title={t("account.changePassword")}
        onPress={() => navigation.navigate("ChangePassword")}
      />
      <ListRow
        icon="logout"
        title={t("account.signOut")}
        trailing={isSigningOut ? <ActivityIndicator aria-hidden color={colors.accent} /> : null}
        onPress={signOut}
      />
    </ListCard>
  );
}
