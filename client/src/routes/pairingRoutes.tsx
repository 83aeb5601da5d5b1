import { PairComputerScreen } from "../screens/pairing/PairComputerScreen";
import { Stack } from "./stack";

export type PairingRouteParams = {
  PairComputer: undefined;
};

export const pairingRoutes = <Stack.Screen name="PairComputer" component={PairComputerScreen} />;
