import type { OperationTable } from "../api/operationTypes";

export const mediaOperations = {} satisfies OperationTable;
