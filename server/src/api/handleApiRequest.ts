import { ApiError } from "@quadmate/common/api/ApiError";
import {
  OPERATION_NAMES,
  OPERATIONS,
  type OperationName,
  type ParsedRequests,
} from "@quadmate/common/api/operations";
import { replaceLoneSurrogates } from "@quadmate/common/text/replaceLoneSurrogates";
import { HttpsError, onCall, type FunctionsErrorCode } from "firebase-functions/https";
import { z } from "zod";
import { getClientAddress } from "./getClientAddress";
import { HANDLERS } from "./handlers";
import type { Handler, RequestContext } from "./handlerTypes";
import { toReportedError } from "./toReportedError";

const CODES_BY_REASON: Record<string, FunctionsErrorCode> = {
  invalidRequest: "invalid-argument",
  serverError: "internal",
};

const envelopeSchema = z.object({ operation: z.enum(OPERATION_NAMES), request: z.unknown() });

// Mapped over the same keys, so that the compiler relates each schema to its handler.
const schemas: { [Name in OperationName]: { request: z.ZodType<ParsedRequests[Name]> } } =
  OPERATIONS;
const handlers: { [Name in OperationName]: Handler<ParsedRequests[Name], unknown> } = HANDLERS;

function parseInput<Value>(schema: z.ZodType<Value>, input: unknown): Value {
  const result = schema.safeParse(input);
  if (!result.success) throw new ApiError("invalidRequest", z.prettifyError(result.error));
  return result.data;
}

function repairStrings(input: unknown = null): unknown {
  return JSON.parse(JSON.stringify(input), (_key, value: unknown) =>
    typeof value === "string" ? replaceLoneSurrogates(value) : value,
  );
}

function runOperation<Name extends OperationName>(
  { operation, request }: { operation: Name; request: unknown },
  context: RequestContext,
): ReturnType<(typeof handlers)[Name]> | Promise<unknown> {
  return handlers[operation](parseInput(schemas[operation].request, request), context);
}

/** One callable serves every operation, so that rarely used operations have no cold start. */
export const handleApiRequest = onCall(async ({ data, auth, rawRequest }) => {
  try {
    return await runOperation(parseInput(envelopeSchema, repairStrings(data)), {
      now: Date.now(),
      ipAddress: getClientAddress(rawRequest),
      token: auth?.token ?? null,
    });
  } catch (error) {
    const { reason, message, params } = toReportedError(error);
    const code = CODES_BY_REASON[reason] ?? "failed-precondition";
    throw new HttpsError(code, message, { reason, params });
  }
});
