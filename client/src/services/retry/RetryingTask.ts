const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;

export function getBackoffDelay(failureCount: number): number {
  return Math.min(MAX_DELAY_MS, INITIAL_DELAY_MS * 2 ** failureCount);
}

/**
 * Runs `work` on request, never concurrently, and retries a rejection with exponential backoff.
 * A request made during a run causes one more run.
 */
export class RetryingTask {
  private activeRun: Promise<void> | null = null;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  private isRequested = false;
  private isStopped = false;

  constructor(
    private readonly work: () => Promise<void>,
    private readonly onRunEnd?: (hasFailed: boolean) => void,
  ) {}

  /** Resolves when the requested run has ended, whether or not it succeeded. */
  requestRun(): Promise<void> {
    this.isRequested = true;
    this.activeRun ??= this.runWhileRequested();
    return this.activeRun;
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
  }

  private async runWhileRequested(): Promise<void> {
    // Yields, so that requests made in the same tick share one run.
    await Promise.resolve();
    while (this.isRequested && !this.isStopped) {
      this.isRequested = false;
      clearTimeout(this.retryTimer);
      try {
        await this.work();
        this.failureCount = 0;
      } catch {
        this.scheduleRetry();
        this.failureCount += 1;
      }
      this.onRunEnd?.(this.failureCount > 0);
    }
    this.activeRun = null;
  }

  private scheduleRetry(): void {
    if (this.isStopped) return;
    this.retryTimer = setTimeout(() => void this.requestRun(), getBackoffDelay(this.failureCount));
  }
}
