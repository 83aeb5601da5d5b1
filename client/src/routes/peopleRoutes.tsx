import type { ReportTarget } from "@quadmate/common/moderation/report";
import { ModeratedAccountScreen } from "../screens/moderation/ModeratedAccountScreen";
import { ModerationScreen } from "../screens/moderation/ModerationScreen";
import { BlockedUsersScreen } from "../screens/people/BlockedUsersScreen";
import { EditProfileScreen } from "../screens/people/EditProfileScreen";
import { ProfileScreen } from "../screens/people/ProfileScreen";
import { ReportScreen } from "../screens/people/ReportScreen";
import { MODAL_OPTIONS, Stack } from "./stack";

export type PeopleRouteParams = {
  Profile: { userId: string };
  EditProfile: undefined;
  BlockedUsers: undefined;
  Report: { target: ReportTarget; authorId: string };
  Moderation: undefined;
  ModeratedAccount: { userId: string };
};

export const peopleRoutes = (
  <>
    <Stack.Screen name="Profile" component={ProfileScreen} />
    <Stack.Screen name="EditProfile" component={EditProfileScreen} options={MODAL_OPTIONS} />
    <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
    <Stack.Screen name="Report" component={ReportScreen} options={MODAL_OPTIONS} />
    <Stack.Screen name="Moderation" component={ModerationScreen} />
    <Stack.Screen name="ModeratedAccount" component={ModeratedAccountScreen} />
  </>
);
