import { SECOND_MS } from "@quadmate/common/dates/durations";

export const RECEIPT_INTERVAL_MS = 30 * SECOND_MS;

interface ReadWriters {
  sendReceipt: (lastReadAt: number) => void;
  saveReadState: (lastReadAt: number) => void;
}

/**
 * Limits the writes of one visit to a conversation. The first receipt goes at once and later ones
 * at most every `RECEIPT_INTERVAL_MS`; the private read state is saved when the visit ends.
 */
export class ReadTracker {
  private lastSentAt: number;
  private intervalTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private lastReadAt: number,
    private readonly writers: ReadWriters,
  ) {
    this.lastSentAt = lastReadAt;
  }

  markRead(createdAt: number): void {
    this.lastReadAt = Math.max(this.lastReadAt, createdAt);
    if (this.intervalTimer === undefined) this.sendPendingReceipt();
  }

  endVisit(): void {
    this.sendPendingReceipt();
    clearTimeout(this.intervalTimer);
    this.writers.saveReadState(this.lastReadAt);
  }

  private sendPendingReceipt(): void {
    clearTimeout(this.intervalTimer);
    this.intervalTimer = undefined;
    if (this.lastReadAt === this.lastSentAt) return;

    this.lastSentAt = this.lastReadAt;
    this.writers.sendReceipt(this.lastReadAt);
    this.intervalTimer = setTimeout(() => this.sendPendingReceipt(), RECEIPT_INTERVAL_MS);
  }
}
