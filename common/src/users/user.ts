import { z } from "zod";
import {
  createTextSchema,
  idSchema,
  instantSchema,
  localDateSchema,
} from "../validation/fieldSchemas";

/** The version of the stored data format, on the device and in Firestore. */
export const FORMAT_VERSION = 1;

export const displayNameSchema = createTextSchema(40);
export const courseSchema = createTextSchema(80);

/** `users/{uid}`, readable only by its owner. */
export const userSchema = z.object({
  id: idSchema,
  authId: idSchema,
  formatVersion: z.int(),
  displayName: displayNameSchema,
  photoUrl: z.string().nullable(),
  birthDate: localDateSchema,
  collegeId: idSchema,
  /** Copied from the directory, so that showing it does not load the directory. */
  collegeName: z.string(),
  collegeChangedAt: instantSchema.nullable(),
  course: courseSchema.nullable(),
  role: z.enum(["student", "moderator"]),
  status: z.enum(["active", "suspended", "banned", "deleted"]),
  /** The report reason behind a suspension or ban. */
  statusReason: z.string().nullable(),
  suspendedUntil: instantSchema.nullable(),
  throttledUntil: instantSchema,
  /** Everyone this user blocked or was blocked by. */
  hiddenUserIds: z.array(idSchema),
  shareFree: z.boolean(),
  readReceipts: z.boolean(),
  createdAt: instantSchema,
});
export type User = z.infer<typeof userSchema>;

/** The fields that the owner may write. */
export type UserEdit = Partial<
  Pick<User, "displayName" | "photoUrl" | "course" | "shareFree" | "readReceipts">
>;

type NewUser = Pick<
  User,
  "id" | "displayName" | "birthDate" | "collegeId" | "collegeName" | "course"
>;

export function createUser(newUser: NewUser, now: number): User {
  return {
    ...newUser,
    authId: newUser.id,
    formatVersion: FORMAT_VERSION,
    photoUrl: null,
    collegeChangedAt: null,
    role: "student",
    status: "active",
    statusReason: null,
    suspendedUntil: null,
    throttledUntil: 0,
    hiddenUserIds: [],
    shareFree: false,
    readReceipts: true,
    createdAt: now,
  };
}

/** A suspension ends at `suspendedUntil`, whether or not `status` has been reset yet. */
export function isSuspended(user: User, now: number): boolean {
  return user.status === "suspended" && (user.suspendedUntil ?? Infinity) > now;
}
