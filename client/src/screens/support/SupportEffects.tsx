import { useEffect } from "react";
import { useSession } from "../../providers/SessionProvider";
import { eraseCrashRecords } from "../../services/support/crashLog";

export function SupportEffects() {
  const session = useSession();

  // The task stays registered: the navigator unmounts before a sign-out erases the account.
  useEffect(() => {
    session.eraseTasks.add(() => eraseCrashRecords(session.services.keyValueStorage));
  }, [session]);

  return null;
}
