import type { Page } from "@playwright/test";
import type { OutboxItem } from "../../client/src/services/outbox/outboxItem";
import { getAccountPrefix } from "../../client/src/services/storage/storageKeys";
import { buildSubject } from "../../dev/fixtures/buildRecords";

// The preview keeps AsyncStorage values in localStorage.

const SUBJECT_KEY = "records/subjects/subject-1";

export async function fillStorage(page: Page): Promise<void> {
  await page.evaluate(() => {
    let filler = "";
    for (let length = 2 ** 23; length >= 1; length /= 2) {
      try {
        localStorage.setItem("filler", filler + "x".repeat(length));
        filler += "x".repeat(length);
      } catch {
        // The quota is exceeded, so the next attempt adds half as much.
      }
    }
  });
}

export async function freeStorage(page: Page): Promise<void> {
  await page.evaluate(() => localStorage.removeItem("filler"));
}

function writeStoredValue(page: Page, key: string, value: string): Promise<void> {
  return page.evaluate((pair) => localStorage.setItem(pair.key, pair.value), { key, value });
}

async function restartWithStoredSubject(page: Page, userId: string, value: string): Promise<void> {
  const key = getAccountPrefix(userId) + SUBJECT_KEY;
  await page.waitForFunction((storedKey) => localStorage.getItem(storedKey), key);
  await writeStoredValue(page, key, value);
  await page.reload();
}

export function restartWithCorruptSubject(page: Page, userId: string): Promise<void> {
  return restartWithStoredSubject(page, userId, '{"collectionName":"subj');
}

/** The pending edit renames the subject to "Refused" and has an empty section, which the rules deny. */
export function restartWithInvalidEdit(page: Page, userId: string): Promise<void> {
  const record = buildSubject({ name: "Refused", section: "" });
  const entry = {
    collectionName: "subjects",
    id: record.id,
    updatedAt: Date.now(),
    status: "pending",
    record,
  };
  return restartWithStoredSubject(page, userId, JSON.stringify(entry));
}

export async function restartWithOutboxItems(
  page: Page,
  userId: string,
  items: OutboxItem[],
): Promise<void> {
  for (const item of items) {
    await writeStoredValue(
      page,
      `${getAccountPrefix(userId)}outbox/${item.id}`,
      JSON.stringify(item),
    );
  }
  await page.reload();
}
