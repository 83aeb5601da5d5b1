export type DataRightsServices = object;
