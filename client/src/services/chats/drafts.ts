import { z } from "zod";
import { createStore } from "zustand/vanilla";
import { createSessionResource } from "../session/createSessionResource";
import type { Session } from "../session/Session";

const KEY_PREFIX = "chatDrafts/";

const draftSchema = z.object({ text: z.string(), replyToId: z.string().nullable() });
type Draft = z.infer<typeof draftSchema>;

export const EMPTY_DRAFT: Draft = { text: "", replyToId: null };

/** Without storage a draft still lasts until the app closes. */
function ignoreStorageError(): undefined {
  return undefined;
}

/** Unsent text by conversation id. */
export const getDraftStore = createSessionResource(({ storage }) => {
  const store = createStore<Record<string, Draft>>(() => ({}));

  function restoreDraft(value: unknown, key: string) {
    const conversationId = key.slice(KEY_PREFIX.length);
    const draft = store.getState()[conversationId] ?? draftSchema.safeParse(value).data;
    if (draft) store.setState({ [conversationId]: draft });
  }

  storage.readValues(KEY_PREFIX, restoreDraft).catch(ignoreStorageError);
  return store;
});

export function updateDraft(
  session: Session,
  conversationId: string,
  changes: Partial<Draft>,
): void {
  const store = getDraftStore(session);
  const draft = { ...EMPTY_DRAFT, ...store.getState()[conversationId], ...changes };
  store.setState({ [conversationId]: draft });

  const key = KEY_PREFIX + conversationId;
  const isEmpty = draft.text === "" && draft.replyToId === null;
  const write = isEmpty
    ? session.storage.removeValues([key])
    : session.storage.writeValue(key, draft);
  write.catch(ignoreStorageError);
}
