import { View } from "react-native";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { TabScreen } from "../../components/layout/TabScreen";
import { BudgetTile } from "../budget/BudgetTile";
import { UpcomingTasks } from "../tasks/UpcomingTasks";
import { TimetableEmptyState } from "../timetable/TimetableEmptyState";

export function TodayScreen() {
  return (
    <TabScreen title="Today">
      <ScrollContent>
        <View className="flex-row gap-3">
          <View className="flex-1" />
          <BudgetTile />
        </View>
        <TimetableEmptyState />
        <UpcomingTasks />
      </ScrollContent>
    </TabScreen>
  );
}
