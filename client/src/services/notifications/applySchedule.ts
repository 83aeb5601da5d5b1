import type { LocalNotification, PushService } from "../../interfaces/PushService";

/**
 * Changes the system's pending notifications from `pendingIds` to `expected`. Resolves to those
 * that are now pending; one that the system refused is left out.
 */
export async function applySchedule(
  pushService: PushService,
  pendingIds: ReadonlySet<string>,
  expected: readonly LocalNotification[],
): Promise<LocalNotification[]> {
  const expectedIds = new Set(expected.map(({ id }) => id));
  const staleIds = [...pendingIds].filter((id) => !expectedIds.has(id));
  // Cancelling comes first, so that the pending count never exceeds the limit.
  await Promise.all(staleIds.map((id) => pushService.cancelNotification(id)));

  const results = await Promise.allSettled(
    expected.map(async (notification) => {
      if (!pendingIds.has(notification.id)) await pushService.scheduleNotification(notification);
      return notification;
    }),
  );
  return results.filter((result) => result.status === "fulfilled").map((result) => result.value);
}
