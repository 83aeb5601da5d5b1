import type { OperationTable } from "@quadmate/common/api/operationTypes";
import type { User } from "@quadmate/common/users/user";
import type { DecodedIdToken } from "firebase-admin/auth";
import type { z } from "zod";

export interface RequestContext {
  now: number;
  ipAddress: string;
  token: DecodedIdToken | null;
}

export interface AuthenticatedContext extends RequestContext {
  token: DecodedIdToken;
}

export interface UserContext {
  now: number;
  user: User;
}

export type Handler<Request, Response, Context = RequestContext> = (
  request: Request,
  context: Context,
) => Promise<Response>;

export type HandlerTable<Operations extends OperationTable> = {
  [Name in keyof Operations]: Handler<
    z.output<Operations[Name]["request"]>,
    z.output<Operations[Name]["response"]>
  >;
};

/** An hourly job. It must be safe to repeat. */
export type ScheduledJob = (now: number) => Promise<void>;
