import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SegmentedControl } from "../../components/inputs/SegmentedControl";
import { TabScreen } from "../../components/layout/TabScreen";
import type { AcademicsPane, TabScreenProps } from "../../routes/routeParams";
import { AttendancePane } from "../attendance/AttendancePane";
import { GradesPane } from "../grades/GradesPane";
import { TasksPane } from "../tasks/TasksPane";
import { TimetableActions } from "../timetable/TimetableActions";
import { TimetablePane } from "../timetable/TimetablePane";

const PANES: AcademicsPane[] = ["timetable", "attendance", "tasks", "grades"];

export function AcademicsScreen({ route, navigation }: TabScreenProps<"Academics">) {
  const { t } = useTranslation();
  const pane = route.params?.pane ?? "timetable";

  return (
    <TabScreen title={t("tabs.Academics")} actions={pane === "timetable" && <TimetableActions />}>
      <View className="px-4 pb-3">
        <SegmentedControl
          options={PANES.map((value) => ({ value, label: t(`academics.${value}`) }))}
          value={pane}
          onChange={(value) => navigation.setParams({ pane: value })}
        />
      </View>
      {pane === "timetable" && <TimetablePane />}
      {pane === "attendance" && <AttendancePane />}
      {pane === "tasks" && <TasksPane />}
      {pane === "grades" && <GradesPane />}
    </TabScreen>
  );
}
