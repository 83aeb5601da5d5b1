import type { PostScope } from "@quadmate/common/campus/post";
import { useNavigationState } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SegmentedControl } from "../../components/inputs/SegmentedControl";
import { TabScreen } from "../../components/layout/TabScreen";
import { useIsForeground } from "../../providers/ServicesProvider";
import { useCurrentUser } from "../../providers/SessionProvider";
import type { TabScreenProps } from "../../routes/routeParams";
import { getFeedKey } from "../../services/campus/postQueries";
import { Feed } from "./Feed";

const SCOPES: PostScope[] = ["campus", "global"];

export function CampusScreen({ route, navigation }: TabScreenProps<"Campus">) {
  const { t } = useTranslation(["campus", "common"]);
  const { collegeId, collegeName } = useCurrentUser();
  const isForeground = useIsForeground();
  // Unlike focus, this stays true under a story or a profile, so that returning costs no reads.
  const isTabSelected = useNavigationState(({ routes, index }) => routes[index]?.key === route.key);
  const source = { scope: route.params?.scope ?? "campus", collegeId };

  function selectScope(scope: PostScope) {
    navigation.setParams({ scope });
  }

  return (
    <TabScreen title={t("common:tabs.Campus")} caption={collegeName} offlineMessage={t("offline")}>
      <View className="px-4 pb-3">
        <SegmentedControl
          options={SCOPES.map((value) => ({ value, label: t(`scopes.${value}`) }))}
          value={source.scope}
          onChange={selectScope}
        />
      </View>
      <Feed
        key={getFeedKey(source)}
        source={source}
        isLive={isTabSelected && isForeground}
        onSelectGlobal={() => selectScope("global")}
      />
    </TabScreen>
  );
}
