import type { OperationTable } from "../api/operationTypes";

export const peopleOperations = {} satisfies OperationTable;
