import { listTaskGroups, type TaskGroup } from "@quadmate/common/tasks/groupTasks";
import { firestore } from "../database/firebaseAdmin";
import { decodeSyncedRecord, readSyncedRecords } from "../records/readSyncedRecords";
import { stageSyncedWrites } from "../records/stageSyncedWrites";
import { getUserReference } from "../users/userDocuments";
import type { ViewContext } from "./viewContext";

const RECENT_CHANGE_COUNT = 10;

/** Every open task, then the recently completed ones, so that a wrong click can be undone. */
export async function loadTaskGroups({ user, now, clock }: ViewContext): Promise<TaskGroup[]> {
  const [openTasks, recentTasks] = await Promise.all([
    readSyncedRecords(user.id, "tasks", (tasks) => tasks.where("done", "==", false)),
    readSyncedRecords(user.id, "tasks", (tasks) =>
      tasks.orderBy("syncedAt", "desc").limit(RECENT_CHANGE_COUNT),
    ),
  ]);
  const groups = listTaskGroups(openTasks, "all", now, clock);
  const doneTasks = recentTasks.filter((task) => task.done);
  return doneTasks.length > 0 ? [...groups, { name: "done", tasks: doneTasks }] : groups;
}

/** Changes only `done`, and does not restore a task that a phone has deleted. */
export function setTaskDone(
  userId: string,
  taskId: string,
  done: boolean,
  now: number,
): Promise<void> {
  const reference = getUserReference(userId).collection("tasks").doc(taskId);

  return firestore.runTransaction(async (transaction) => {
    const task = decodeSyncedRecord("tasks", await transaction.get(reference));
    if (!task) return;
    const write = { userId, id: taskId, record: { ...task, done } };
    await stageSyncedWrites(transaction, "tasks", [write], now);
  });
}
