import type { OperationTable } from "../api/operationTypes";

export const sharingOperations = {} satisfies OperationTable;
