import { createStore } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";
import { createSessionResource } from "../session/createSessionResource";
import type { Session } from "../session/Session";
import { applyQueuedBlocks } from "./blocks";

/** Everyone the user blocked or was blocked by, including blocks that are still in the outbox. */
export function listHiddenUserIds({ state, outbox }: Session): string[] {
  const queuedBlocks = applyQueuedBlocks([], outbox.state.getState().items);
  return [...state.getState().user.hiddenUserIds, ...queuedBlocks.map((block) => block.blockedId)];
}

/** Holds `listHiddenUserIds` as a set whose identity changes only with its contents. */
export const getHiddenUserStore = createSessionResource((session) => {
  const store = createStore<ReadonlySet<string>>(() => new Set(listHiddenUserIds(session)));

  function updateStore() {
    const hiddenUserIds = new Set(listHiddenUserIds(session));
    if (!shallow(store.getState(), hiddenUserIds)) store.setState(hiddenUserIds, true);
  }

  session.state.subscribe(updateStore);
  session.outbox.state.subscribe(updateStore);
  return store;
});
