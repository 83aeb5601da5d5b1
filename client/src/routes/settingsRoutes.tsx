export type SettingsRouteParams = {
  Settings: undefined;
};

export const settingsRoutes = <></>;
