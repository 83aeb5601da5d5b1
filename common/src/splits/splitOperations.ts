import type { OperationTable } from "../api/operationTypes";

export const splitOperations = {} satisfies OperationTable;
