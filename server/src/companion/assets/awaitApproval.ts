import { fetchSessionState } from "../browser/fetchSessionState";

const POLL_INTERVAL_MS = 1000;

async function pollSessionState(): Promise<void> {
  const state = await fetchSessionState();
  if (state === "approved") location.replace("?");
  else if (state === "unpaired") location.replace("?notice=declined");
  else setTimeout(() => void pollSessionState(), POLL_INTERVAL_MS);
}

void pollSessionState();
