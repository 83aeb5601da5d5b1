export type CampusRouteParams = {
  FreeNow: undefined;
};

export const campusRoutes = <></>;
