import type {
  OperationName,
  OperationRequest,
  OperationResponse,
} from "@quadmate/common/api/operations";
import { httpsCallableFromURL, type Functions } from "firebase/functions";
import { awaitResponse } from "./awaitResponse";

/** Calls a server operation. Rejects with an `ApiError`. */
export type CallApi = <Name extends OperationName>(
  operation: Name,
  request: OperationRequest<Name>,
) => Promise<OperationResponse<Name>>;

export function createApiCaller(functions: Functions, functionsUrl: string): CallApi {
  return async <Name extends OperationName>(operation: Name, request: OperationRequest<Name>) => {
    const callFunction = httpsCallableFromURL<unknown, OperationResponse<Name>>(
      functions,
      `${functionsUrl}/handleApiRequest`,
    );
    const response = await awaitResponse(callFunction({ operation, request }));
    return response.data;
  };
}
