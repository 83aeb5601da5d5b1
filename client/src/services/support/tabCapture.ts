import { createStore } from "zustand/vanilla";
import { createSessionResource } from "../session/createSessionResource";
import type { Session } from "../session/Session";

interface TabCapture {
  dataUri: string | null;
}

/** Holds, in memory only, a picture of the tab from which Settings was opened. */
export const getTabCaptureStore = createSessionResource(() =>
  createStore<TabCapture>(() => ({ dataUri: null })),
);

export function discardTabCapture(session: Session): void {
  getTabCaptureStore(session).setState({ dataUri: null });
}

/** If `capture` rejects, a bug report offers only the photo library. */
export async function storeTabCapture(session: Session, capture: Promise<string>): Promise<void> {
  const store = getTabCaptureStore(session);
  const initialState = store.getState();
  const dataUri = await capture.catch(() => null);
  const isDiscarded = store.getState() !== initialState;
  if (!isDiscarded) store.setState({ dataUri });
}
