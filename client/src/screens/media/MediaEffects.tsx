import { useEffect } from "react";
import { useSession } from "../../providers/SessionProvider";

export function MediaEffects() {
  const session = useSession();

  // The task stays registered: the navigator unmounts before a sign-out erases the account.
  useEffect(() => {
    session.eraseTasks.add(() => session.services.mediaFileSystem.eraseFiles());
  }, [session]);
  return null;
}
