import type { GrpcStatus } from "firebase-admin/firestore";
import { z } from "zod";

export function hasErrorCode(error: unknown, code: GrpcStatus): boolean {
  return z.object({ code: z.literal(code) }).safeParse(error).success;
}
