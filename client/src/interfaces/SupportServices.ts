export type SupportServices = object;
