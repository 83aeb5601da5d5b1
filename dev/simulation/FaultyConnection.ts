import { ApiError } from "@quadmate/common/api/ApiError";
import type { CollectionName } from "@quadmate/common/records/syncedCollections";
import type {
  PageObserver,
  RecordPage,
  RecordWrite,
  RemoteRecords,
} from "../../client/src/interfaces/RemoteRecords";
import type { EventQueue } from "./EventQueue";

const TIMEOUT_ERROR = new ApiError("timeout", "the request or its response was lost");

/** One app process's link to the server. It loses, delays and reorders requests and responses. */
export class FaultyConnection implements RemoteRecords {
  private isClosed = false;

  constructor(
    private readonly server: RemoteRecords,
    private readonly events: EventQueue,
  ) {}

  /** A request that is already in flight can still reach the server. */
  close(): void {
    this.isClosed = true;
  }

  async sendRequest<Response>(handleRequest: () => Promise<Response>): Promise<Response> {
    const requestFault = this.isClosed ? "loss" : await this.events.awaitEvent();
    if (requestFault === "delay") {
      void Promise.allSettled([this.events.awaitEvent().then(handleRequest)]);
    }
    if (requestFault) throw TIMEOUT_ERROR;

    const response = handleRequest();
    await Promise.allSettled([response]);
    const responseFault = await this.events.awaitEvent();
    if (responseFault) throw TIMEOUT_ERROR;
    return response;
  }

  pushBatch(writes: RecordWrite[]): Promise<void> {
    return this.sendRequest(() => this.server.pushBatch(writes));
  }

  fetchVersion<Name extends CollectionName>(name: Name, id: string) {
    return this.sendRequest(() => this.server.fetchVersion(name, id));
  }

  watchPage<Name extends CollectionName>(
    name: Name,
    cursor: string | null,
    { onPage, onError }: PageObserver<Name>,
  ): () => void {
    // Scenarios edit only terms. Empty pages of the other collections would use up their steps.
    if (name !== "terms") return () => undefined;

    const channel = {};
    const deliverPage = async (page: RecordPage<Name>) => {
      if (!(await this.events.awaitEvent(channel))) return onPage(page);
      stopWatching();
      onError(TIMEOUT_ERROR);
    };
    const unsubscribe = this.server.watchPage(name, cursor, {
      onPage: (page) => void deliverPage(page),
      onError,
    });
    const stopWatching = () => {
      unsubscribe();
      this.events.dropEvents(channel);
    };
    return stopWatching;
  }
}
