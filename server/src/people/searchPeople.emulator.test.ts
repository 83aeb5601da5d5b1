import { randomUUID } from "node:crypto";
import type { User } from "@quadmate/common/users/user";
import { createTestConversation } from "../../../dev/fixtures/chatFixtures";
import { createTestAccount } from "../../../dev/fixtures/createTestAccount";
import { createSignedInClient, type TestClient } from "../../test/testClients";

let searcher: TestClient;

beforeEach(async () => {
  searcher = await createSignedInClient({ displayName: "Asha Rao", collegeId: randomUUID() });
});

function createClassmate(displayName: string, overrides: Partial<User> = {}) {
  return createTestAccount({ displayName, collegeId: searcher.user.collegeId, ...overrides });
}

async function searchNames(query: string): Promise<string[]> {
  return (await searcher.callApi("searchPeople", { query })).map(({ displayName }) => displayName);
}

describe("searchPeople", () => {
  it("finds a classmate by an unaccented surname", async () => {
    await createClassmate("José Núñez");
    await createClassmate("Mira Kapoor");

    expect(await searchNames("NUN")).toEqual(["José Núñez"]);
  });

  it("finds a given name written without spaces", async () => {
    await createClassmate("王小明");

    expect(await searchNames("小明")).toEqual(["王小明"]);
  });

  it("finds a full name among more namesakes than one page holds", async () => {
    await Promise.all(Array.from({ length: 21 }, () => createClassmate("Rahul Verma")));
    await createClassmate("Rahul Shah", { id: `z-${randomUUID()}` });

    expect(await searchNames("rahul s")).toEqual(["Rahul Shah"]);
  });

  it("omits a stranger at another college", async () => {
    await createTestAccount({ displayName: "Lena Vogel" });

    expect(await searchNames("lena")).toEqual([]);
  });

  it("lists a contact from another college before classmates", async () => {
    const contact = await createTestAccount({ displayName: "Lena Vogel" });
    await createTestConversation({ type: "dm", memberIds: [searcher.id, contact.id] });
    await createClassmate("Lena Abraham");

    expect(await searchNames("lena")).toEqual(["Lena Vogel", "Lena Abraham"]);
  });

  it("suggests classmates other than the caller for an empty query", async () => {
    await createClassmate("Mira Kapoor");

    expect(await searchNames("")).toEqual(["Mira Kapoor"]);
  });

  it("omits a hidden user", async () => {
    const classmate = await createClassmate("Mira Kapoor");
    await searcher.callApi("setBlock", { userId: classmate.id, isBlocked: true });

    expect(await searchNames("mira")).toEqual([]);
  });

  it("omits a banned user", async () => {
    await createClassmate("Mira Kapoor", { status: "banned" });

    expect(await searchNames("mira")).toEqual([]);
  });

  it("returns only public fields", async () => {
    await createClassmate("Mira Kapoor");

    const profiles = await searcher.callApi("searchPeople", { query: "mira" });

    expect(profiles.flatMap(Object.keys).sort()).toEqual([
      "collegeId",
      "collegeName",
      "course",
      "displayName",
      "id",
      "photoUrl",
    ]);
  });
});
