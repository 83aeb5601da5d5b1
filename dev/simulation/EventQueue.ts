/** `loss` fails an operation. `delay` makes a request arrive after its sender has timed out. */
export type Fault = "loss" | "delay" | null;

interface PendingEvent {
  channel: object;
  resolve: (fault: Fault) => void;
}

/** Holds every I/O operation until the scenario completes it, which makes a run reproducible. */
export class EventQueue {
  private events: PendingEvent[] = [];

  /** Events that share a `channel` complete in order. */
  awaitEvent(channel: object = {}): Promise<Fault> {
    return new Promise((resolve) => this.events.push({ channel, resolve }));
  }

  /** Completes the oldest event on the channel of the event at `index`, which wraps around. */
  completeEvent(index: number, fault: Fault): void {
    const selectedChannel = this.events[index % this.events.length]?.channel;
    const event = this.events.find(({ channel }) => channel === selectedChannel);
    this.events = this.events.filter((candidate) => candidate !== event);
    event?.resolve(fault);
  }

  /** The operations on `channel` never complete. */
  dropEvents(channel: object): void {
    this.events = this.events.filter((event) => event.channel !== channel);
  }

  hasEvents(channel: object): boolean {
    return this.events.some((event) => event.channel === channel);
  }

  isEmpty(): boolean {
    return this.events.length === 0;
  }
}
