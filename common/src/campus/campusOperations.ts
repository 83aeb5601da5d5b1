import type { OperationTable } from "../api/operationTypes";

export const campusOperations = {} satisfies OperationTable;
