declare module "date-holidays/data" {
  export const data: unknown;
}
