import type { PostScope } from "@quadmate/common/campus/post";
import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import type { CompositeScreenProps, NavigatorScreenParams } from "@react-navigation/native";
import type { StackScreenProps } from "@react-navigation/stack";
import type { AccountRouteParams } from "./accountRoutes";
import type { AttendanceRouteParams } from "./attendanceRoutes";
import type { CampusRouteParams } from "./campusRoutes";
import type { ChatRouteParams } from "./chatRoutes";
import type { DataRightsRouteParams } from "./dataRightsRoutes";
import type { ImportRouteParams } from "./importRoutes";
import type { MediaRouteParams } from "./mediaRoutes";
import type { MoneyRouteParams } from "./moneyRoutes";
import type { PairingRouteParams } from "./pairingRoutes";
import type { PeopleRouteParams } from "./peopleRoutes";
import type { SettingsRouteParams } from "./settingsRoutes";
import type { TaskRouteParams } from "./taskRoutes";
import type { TimetableRouteParams } from "./timetableRoutes";

export type AcademicsPane = "timetable" | "attendance" | "tasks" | "grades";
export type MoneyPane = "budget" | "splits";

export type TabParams = {
  Today: undefined;
  Academics: { pane: AcademicsPane } | undefined;
  Money: { pane: MoneyPane } | undefined;
  Campus: { scope: PostScope } | undefined;
  Chats: undefined;
};

/** Parameters hold ids, never whole records. */
export type RouteParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
} & AccountRouteParams &
  AttendanceRouteParams &
  CampusRouteParams &
  ChatRouteParams &
  DataRightsRouteParams &
  ImportRouteParams &
  MediaRouteParams &
  MoneyRouteParams &
  PairingRouteParams &
  PeopleRouteParams &
  SettingsRouteParams &
  TaskRouteParams &
  TimetableRouteParams;

export type ScreenProps<Name extends keyof RouteParams> = StackScreenProps<RouteParams, Name>;

export type TabScreenProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  StackScreenProps<RouteParams>
>;
