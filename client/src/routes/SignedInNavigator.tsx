import { ChatEffects } from "../screens/chats/ChatEffects";
import { DataRightsEffects } from "../screens/dataRights/DataRightsEffects";
import { MediaEffects } from "../screens/media/MediaEffects";
import { NotificationEffects } from "../screens/notifications/NotificationEffects";
import { PeopleEffects } from "../screens/people/PeopleEffects";
import { SupportEffects } from "../screens/support/SupportEffects";
import { accountRoutes } from "./accountRoutes";
import { attendanceRoutes } from "./attendanceRoutes";
import { campusRoutes } from "./campusRoutes";
import { chatRoutes } from "./chatRoutes";
import { dataRightsRoutes } from "./dataRightsRoutes";
import { importRoutes } from "./importRoutes";
import { mediaRoutes } from "./mediaRoutes";
import { moneyRoutes } from "./moneyRoutes";
import { pairingRoutes } from "./pairingRoutes";
import { peopleRoutes } from "./peopleRoutes";
import { settingsRoutes } from "./settingsRoutes";
import { taskRoutes } from "./taskRoutes";
import { timetableRoutes } from "./timetableRoutes";
import { renderScreenLayout, Stack, useStackOptions } from "./stack";
import { TabNavigator } from "./TabNavigator";

export function SignedInNavigator() {
  return (
    <>
      <Stack.Navigator screenOptions={useStackOptions()} screenLayout={renderScreenLayout}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {accountRoutes}
        {timetableRoutes}
        {attendanceRoutes}
        {importRoutes}
        {taskRoutes}
        {moneyRoutes}
        {chatRoutes}
        {mediaRoutes}
        {peopleRoutes}
        {campusRoutes}
        {settingsRoutes}
        {pairingRoutes}
        {dataRightsRoutes}
      </Stack.Navigator>
      <NotificationEffects />
      <ChatEffects />
      <MediaEffects />
      <PeopleEffects />
      <DataRightsEffects />
      <SupportEffects />
    </>
  );
}
