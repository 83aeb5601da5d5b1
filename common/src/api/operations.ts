import type { z } from "zod";
import { accountOperations } from "../account/accountOperations";
import { campusOperations } from "../campus/campusOperations";
import { chatOperations } from "../chats/chatOperations";
import { dataRightsOperations } from "../dataRights/dataRightsOperations";
import { moderationOperations } from "../moderation/moderationOperations";
import { pairingOperations } from "../pairing/pairingOperations";
import { peopleOperations } from "../people/peopleOperations";
import { sharingOperations } from "../sharing/sharingOperations";
import { splitOperations } from "../splits/splitOperations";
import { supportOperations } from "../support/supportOperations";

/** Every operation that the app can call on the server. */
export const OPERATIONS = {
  ...accountOperations,
  ...sharingOperations,
  ...peopleOperations,
  ...chatOperations,
  ...splitOperations,
  ...campusOperations,
  ...moderationOperations,
  ...supportOperations,
  ...pairingOperations,
  ...dataRightsOperations,
};

type Operations = typeof OPERATIONS;

export type OperationName = keyof Operations;
/** A request as the app sends it. */
export type OperationRequest<Name extends OperationName> = z.input<Operations[Name]["request"]>;
export type OperationResponse<Name extends OperationName> = z.output<Operations[Name]["response"]>;
/** Each request as its handler receives it. */
export type ParsedRequests = { [Name in OperationName]: z.output<Operations[Name]["request"]> };

// `Object.keys` is typed as `string[]` even for an object literal.
export const OPERATION_NAMES = Object.keys(OPERATIONS) as OperationName[];
