import type { CodePurpose } from "@quadmate/common/account/credentials";
import { useState } from "react";
import { useServices } from "../../providers/ServicesProvider";
import { useSignIn } from "./useSignIn";

export interface CodeRequest {
  email: string;
  purpose: CodePurpose;
  /** Stays on the device until the code is entered. */
  newPassword: string | null;
}

export interface SentCode extends CodeRequest {
  sentAt: number;
}

/** Holds the request in screen state, which keeps its password out of the navigation state. */
export function useCodeRequest() {
  const { backend } = useServices();
  const { confirmAccountSwitch } = useSignIn();
  const [sentCode, setSentCode] = useState<SentCode | null>(null);

  async function sendCode(request: CodeRequest): Promise<void> {
    await backend.callApi("requestSignInCode", { email: request.email, purpose: request.purpose });
    setSentCode({ ...request, sentAt: Date.now() });
  }

  async function requestCode(request: CodeRequest): Promise<void> {
    if (await confirmAccountSwitch(request.email)) await sendCode(request);
  }

  const codeStepProps = sentCode && {
    sentCode,
    onResend: () => sendCode(sentCode),
    onBack: () => setSentCode(null),
  };
  return { requestCode, codeStepProps };
}
