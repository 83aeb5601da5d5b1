import type { OperationTable } from "../api/operationTypes";

export const pairingOperations = {} satisfies OperationTable;
