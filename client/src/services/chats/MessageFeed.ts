import type { ApiError } from "@quadmate/common/api/ApiError";
import type { Message } from "@quadmate/common/chats/message";
import { createStore } from "zustand/vanilla";
import { isTransientError, toApiError } from "../backend/apiErrors";
import { RetryingTask } from "../retry/RetryingTask";
import type { AccountStorage } from "../storage/AccountStorage";
import type { MessageSource } from "./createMessageSource";
import {
  appendSentMessage,
  applyChanges,
  createWindow,
  hasMissedChanges,
  messageWindowSchema,
  prependPage,
  trimToLatestPage,
  type MessageWindow,
} from "./messageWindow";

interface MessageFeedState {
  /** Undefined until storage or the server has provided it. */
  messageWindow: MessageWindow | undefined;
  error: ApiError | null;
  isLoadingOlder: boolean;
}

/**
 * The messages of one conversation. The latest page is stored on the device, and reopening it
 * reads only the messages that changed since. A storage failure only causes more reads.
 */
export class MessageFeed {
  readonly state = createStore<MessageFeedState>(() => ({
    messageWindow: undefined,
    error: null,
    isLoadingOlder: false,
  }));
  /** Resolves once the stored page, if any, is in `state`. */
  readonly restoration: Promise<void>;
  private readonly storeTask = new RetryingTask(() => this.storeWindow().catch(() => undefined));
  private latestChanges: readonly Message[] = [];
  private watcherCount = 0;
  private stopListener: (() => void) | undefined;

  constructor(
    private readonly source: MessageSource,
    private readonly storage: AccountStorage,
    private readonly storageKey: string,
  ) {
    this.restoration = storage.readValue(storageKey, messageWindowSchema).then(
      (messageWindow) => this.state.setState({ messageWindow }),
      () => undefined,
    );
  }

  /**
   * Listens for changes until the returned function is called. Callers share one listener, which a
   * new caller restarts if it has failed.
   */
  watchServer(): () => void {
    if (this.watcherCount === 0 || this.state.getState().error) {
      this.stopListener?.();
      this.stopListener = this.startListener();
    }
    this.watcherCount += 1;
    return () => {
      this.watcherCount -= 1;
      if (this.watcherCount === 0) this.stopListener?.();
    };
  }

  async loadOlderPage(): Promise<void> {
    const { messageWindow, isLoadingOlder } = this.state.getState();
    const oldestMessage = messageWindow?.messages[0];
    if (isLoadingOlder || !messageWindow?.hasOlder || !oldestMessage) return;

    this.state.setState({ isLoadingOlder: true });
    try {
      const page = await this.source.fetchPage(oldestMessage.createdAt);
      // After a burst of changes during the request, the page may be stale or no longer adjacent.
      if (hasMissedChanges(messageWindow, this.latestChanges)) return;
      if (this.state.getState().messageWindow?.messages[0]?.id !== oldestMessage.id) return;
      this.updateWindow((current) => applyChanges(prependPage(current, page), this.latestChanges));
    } finally {
      this.state.setState({ isLoadingOlder: false });
    }
  }

  addSentMessage(message: Message): void {
    this.updateWindow((current) => appendSentMessage(current, message));
  }

  releaseOlderPages(): void {
    this.updateWindow(trimToLatestPage);
  }

  private startListener(): () => void {
    let isListening = true;
    let unsubscribe: (() => void) | undefined;

    const syncTask = new RetryingTask(async () => {
      try {
        const { cursor } = await this.syncWindow();
        if (!isListening) return;
        unsubscribe ??= this.source.watchChanges(cursor, handleChanges, (error) =>
          this.reportError(error),
        );
      } catch (error) {
        this.reportError(toApiError(error));
        if (isTransientError(error)) throw error;
      }
    });
    const handleChanges = (changes: Message[]) => {
      this.latestChanges = changes;
      void syncTask.requestRun();
    };

    this.state.setState({ error: null });
    void syncTask.requestRun();
    return () => {
      isListening = false;
      syncTask.stop();
      unsubscribe?.();
    };
  }

  private async syncWindow(): Promise<MessageWindow> {
    await this.restoration;
    const changes = this.latestChanges;
    let { messageWindow } = this.state.getState();
    if (!messageWindow || hasMissedChanges(messageWindow, changes)) {
      messageWindow = createWindow(await this.source.fetchPage());
    }
    messageWindow = applyChanges(messageWindow, changes);
    this.setState({ messageWindow, error: null });
    return messageWindow;
  }

  /** A user who has lost access keeps no copy of the messages. */
  private reportError(error: ApiError): void {
    this.setState(error.reason === "forbidden" ? { error, messageWindow: undefined } : { error });
  }

  private updateWindow(update: (current: MessageWindow) => MessageWindow): void {
    const { messageWindow } = this.state.getState();
    if (messageWindow) this.setState({ messageWindow: update(messageWindow) });
  }

  private setState(changes: Partial<MessageFeedState>): void {
    this.state.setState(changes);
    void this.storeTask.requestRun();
  }

  private storeWindow(): Promise<void> {
    const { messageWindow } = this.state.getState();
    if (!messageWindow) return this.storage.removeValues([this.storageKey]);
    return this.storage.writeValue(this.storageKey, trimToLatestPage(messageWindow));
  }
}
