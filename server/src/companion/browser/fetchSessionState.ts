/** Returns `pending`, `approved` or `unpaired`, or null if the server cannot be reached. */
export function fetchSessionState(): Promise<string | null> {
  return fetch("?view=state")
    .then((response) => (response.ok ? response.text() : null))
    .catch(() => null);
}
