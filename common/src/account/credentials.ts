import { z } from "zod";

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;
export const MIN_PASSWORD_LENGTH = 8;

export const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email());
export const passwordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(128);
export const signInCodeSchema = z.string().length(CODE_LENGTH).regex(/^\d+$/);

/** Selects the wording of the e-mail. Every code proves the same thing: access to the address. */
export const codePurposeSchema = z.enum(["signUp", "signIn", "setPassword"]);
export type CodePurpose = z.infer<typeof codePurposeSchema>;
