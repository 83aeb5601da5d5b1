import { createCollegeIndex, type CollegeIndex } from "@quadmate/common/colleges/collegeSearch";
import { findCollegeByEmail } from "@quadmate/common/colleges/findCollegeByEmail";
import { useEffect, useState } from "react";
import { useErrorBoundary } from "react-error-boundary";
import { useServices } from "../../providers/ServicesProvider";
import { useAccountEmail } from "../account/useAccountEmail";

export interface CollegeDirectory {
  index: CollegeIndex;
  /** The college that owns the domain of the account's address. */
  emailCollegeId: string | undefined;
}

/** Null while loading. The index is screen state, so its memory is freed with the screen. */
export function useCollegeDirectory(): CollegeDirectory | null {
  const { loadColleges } = useServices();
  const email = useAccountEmail();
  const { showBoundary } = useErrorBoundary();
  const [directory, setDirectory] = useState<CollegeDirectory | null>(null);

  useEffect(() => {
    async function loadDirectory() {
      const colleges = await loadColleges();
      const emailCollegeId = findCollegeByEmail(colleges, email)?.id;
      setDirectory({ index: createCollegeIndex(colleges), emailCollegeId });
    }
    loadDirectory().catch(showBoundary);
  }, [email, loadColleges, showBoundary]);

  return directory;
}
