import type { OperationTable } from "../api/operationTypes";

export const chatOperations = {} satisfies OperationTable;
