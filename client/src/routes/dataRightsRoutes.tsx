export type DataRightsRouteParams = {
  ExportData: undefined;
  DeleteData: undefined;
};

export const dataRightsRoutes = <></>;
