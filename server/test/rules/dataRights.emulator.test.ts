import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import type { User } from "@quadmate/common/users/user";
import { collection, deleteDoc, doc, getDoc, getDocs, setDoc } from "firebase/firestore";
import { buildExportJob } from "../../../dev/fixtures/buildExportJob";
import { setUpRulesEnvironment } from "../rulesEnvironment";

const rules = setUpRulesEnvironment();

describe("users/{uid}/exportJobs", () => {
  async function createOwner(overrides: Partial<User> = {}) {
    const { id, firestore } = await rules.createCaller(overrides);
    const jobs = collection(firestore, "users", id, "exportJobs");
    const job = doc(jobs, "export-1");
    await rules.seedDocument(job.path, buildExportJob({ userId: id }));
    return { jobs, job };
  }

  it.each(["active", "suspended"] as const)("allows an owner who is %s to read", async (status) => {
    await assertSucceeds(getDocs((await createOwner({ status })).jobs));
  });

  it.each(["banned", "deleted"] as const)("denies an owner who is %s", async (status) => {
    await assertFails(getDocs((await createOwner({ status })).jobs));
  });

  it.each(["student", "moderator"] as const)("denies another %s", async (role) => {
    const { job } = await createOwner();
    const { firestore } = await rules.createCaller({ role });

    await assertFails(getDoc(doc(firestore, job.path)));
  });

  it("denies a signed-out reader", async () => {
    const { job } = await createOwner();

    await assertFails(getDoc(doc(rules.getSignedOutFirestore(), job.path)));
  });

  it("denies every write by the owner", async () => {
    const { jobs, job } = await createOwner();

    await assertFails(setDoc(doc(jobs, "export-2"), buildExportJob()));
    await assertFails(setDoc(job, buildExportJob()));
    await assertFails(deleteDoc(job));
  });
});

it.each(["deletionJobs", "suspendedAddresses"])("denies all access to %s", async (name) => {
  const { id, firestore } = await rules.createCaller({ role: "moderator" });
  const reference = doc(firestore, name, id);

  await assertFails(getDoc(reference));
  await assertFails(setDoc(reference, { createdAt: 0 }));
  await assertFails(deleteDoc(reference));
});
