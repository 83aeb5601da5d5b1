import type { Response } from "express";
import type { Request } from "firebase-functions/https";
import type { PairingSession } from "../pairing/pairingSessions";

export interface CompanionRequest {
  request: Request;
  response: Response;
  now: number;
  csrfToken: string;
  session: PairingSession | null;
}
