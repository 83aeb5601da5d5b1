import { useEffect, useState } from "react";
import { useErrorBoundary } from "react-error-boundary";
import { loadLicenseCatalog, type LicenseCatalog } from "../../services/support/licenseCatalog";

/** Null while loading. */
export function useLicenseCatalog(): LicenseCatalog | null {
  const { showBoundary } = useErrorBoundary();
  const [catalog, setCatalog] = useState<LicenseCatalog | null>(null);

  useEffect(() => {
    loadLicenseCatalog().then(setCatalog, showBoundary);
  }, [showBoundary]);

  return catalog;
}
