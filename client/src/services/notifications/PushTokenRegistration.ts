import { deriveId } from "@quadmate/common/records/deriveId";
import { deleteDoc, doc, writeBatch } from "firebase/firestore";
import { z } from "zod";
import { awaitResponse } from "../backend/awaitResponse";
import { createSessionResource } from "../session/createSessionResource";
import type { Session } from "../session/Session";

const TOKEN_KEY = "pushToken";
const storedTokenSchema = z.object({ token: z.string(), isAcknowledged: z.boolean() });

/** Keeps this device's token in `users/{uid}/pushTokens` until the account leaves the device. */
class PushTokenRegistration {
  private isSignedOut = false;

  constructor(private readonly session: Session) {
    session.signOutTasks.add(() => this.removeToken());
    // After an offline sign-out the document remains, so the token itself is invalidated too.
    session.eraseTasks.add(() => session.services.pushService.unregister());
  }

  /** Writes to Firestore only when the server does not have the current token. */
  async registerToken(platform: string): Promise<void> {
    const { backend, services, storage } = this.session;
    const token = await services.pushService.register();
    const stored = await storage.readValue(TOKEN_KEY, storedTokenSchema);
    if (this.isSignedOut || (stored?.token === token && stored.isAcknowledged)) return;

    const batch = writeBatch(backend.firestore);
    if (stored && stored.token !== token) batch.delete(this.getReference(stored.token));
    batch.set(this.getReference(token), { token, platform, registeredAt: Date.now() });
    await storage.writeValue(TOKEN_KEY, { token, isAcknowledged: false });
    await awaitResponse(batch.commit());
    await storage.writeValue(TOKEN_KEY, { token, isAcknowledged: true });
  }

  private async removeToken(): Promise<void> {
    this.isSignedOut = true;
    const stored = await this.session.storage.readValue(TOKEN_KEY, storedTokenSchema);
    if (stored) await deleteDoc(this.getReference(stored.token));
  }

  private getReference(token: string) {
    const { backend, userId } = this.session;
    return doc(backend.firestore, "users", userId, "pushTokens", deriveId("pushToken", token));
  }
}

export const getPushTokenRegistration = createSessionResource(
  (session) => new PushTokenRegistration(session),
);
