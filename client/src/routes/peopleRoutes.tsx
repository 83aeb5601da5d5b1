import type { ReportTarget } from "@quadmate/common/moderation/report";

export type PeopleRouteParams = {
  Profile: { userId: string };
  EditProfile: undefined;
  BlockedUsers: undefined;
  Report: { target: ReportTarget; authorId: string };
  Moderation: undefined;
  ModeratedAccount: { userId: string };
};

export const peopleRoutes = <></>;
