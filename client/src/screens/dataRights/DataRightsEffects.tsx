import { useEffect } from "react";
import { useSession } from "../../providers/SessionProvider";

export function DataRightsEffects() {
  const session = useSession();

  // A shared export is still on the phone if the app was closed on the export screen.
  useEffect(() => {
    const { eraseDownloads } = session.services.archiveFiles;
    void eraseDownloads();
    session.eraseTasks.add(eraseDownloads);
  }, [session]);

  return null;
}
