export type PairingRouteParams = {
  PairComputer: undefined;
};

export const pairingRoutes = <></>;
