import { CODE_LIFETIME_MINUTES, type CodePurpose } from "@quadmate/common/account/credentials";
import tokens from "@quadmate/common/theme/tokens.json";
import type { MailContent } from "../sendMail";
import { renderMailLayout } from "./renderMailLayout";

const HEADINGS: Record<CodePurpose, string> = {
  signUp: "Confirm your e-mail address",
  signIn: "Sign in to Quadmate",
  setPassword: "Confirm your new password",
};

const INSTRUCTION = `Enter this code in the app. It works once, for ${CODE_LIFETIME_MINUTES} minutes.`;
const SIGN_UP_NOTE =
  "If you already have an account, it signs you in and sets the password you just chose.";
const WARNING =
  "Anyone who has this code can get into your account, so don’t share it. If you didn’t ask for it, ignore this e-mail.";

export function renderCodeMail(code: string, purpose: CodePurpose): MailContent {
  const instruction = purpose === "signUp" ? `${INSTRUCTION} ${SIGN_UP_NOTE}` : INSTRUCTION;
  return {
    subject: `${code} is your Quadmate code`,
    text: [HEADINGS[purpose], instruction, code, WARNING].join("\n\n"),
    html: renderMailLayout(`
      <h1 style="margin:0 0 8px;font-size:22px;line-height:28px">${HEADINGS[purpose]}</h1>
      <p style="margin:0">${instruction}</p>
      <p style="margin:20px 0;padding:18px;border-radius:16px;background:${tokens.light["accent-soft"]};color:${tokens.light.accent};font-size:34px;line-height:40px;font-weight:700;letter-spacing:8px;text-align:center">${code}</p>
      <p style="margin:0;color:${tokens.light["text-muted"]};font-size:14px;line-height:19px">${WARNING}</p>`),
  };
}
