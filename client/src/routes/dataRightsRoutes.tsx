import { DeleteDataScreen } from "../screens/dataRights/DeleteDataScreen";
import { ExportDataScreen } from "../screens/dataRights/ExportDataScreen";
import { Stack } from "./stack";

export type DataRightsRouteParams = {
  ExportData: undefined;
  DeleteData: undefined;
};

export const dataRightsRoutes = (
  <>
    <Stack.Screen name="ExportData" component={ExportDataScreen} />
    <Stack.Screen name="DeleteData" component={DeleteDataScreen} />
  </>
);
