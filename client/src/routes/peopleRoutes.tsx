export type PeopleRouteParams = {
  Profile: { userId: string };
  EditProfile: undefined;
  BlockedUsers: undefined;
  Moderation: undefined;
};

export const peopleRoutes = <></>;
