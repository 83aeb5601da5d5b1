import type { OperationTable } from "../api/operationTypes";

export const dataRightsOperations = {} satisfies OperationTable;
