import type { OperationTable } from "../api/operationTypes";

export const moderationOperations = {} satisfies OperationTable;
