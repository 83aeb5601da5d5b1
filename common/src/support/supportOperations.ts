import type { OperationTable } from "../api/operationTypes";

export const supportOperations = {} satisfies OperationTable;
