export type ImportServices = object;
