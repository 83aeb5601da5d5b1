import type { OperationTable } from "../api/operationTypes";

export const accountOperations = {} satisfies OperationTable;
