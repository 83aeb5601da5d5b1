import { buildSplitGroup } from "../../../dev/fixtures/buildMoney";
import {
  addParticipant,
  claimGuest,
  MAX_STORED_PARTICIPANT_COUNT,
  removeParticipant,
} from "./editParticipants";
import { MAX_PARTICIPANT_COUNT } from "./splitGroup";

const GUEST = { id: "guest", userId: null, guestName: "Ravi" };

it("ignores a repeated addition", () => {
  const group = addParticipant(buildSplitGroup(), GUEST);

  expect(addParticipant(group, { ...GUEST, id: "other" })).toBe(group);
});

it("gives a returning member their earlier participant", () => {
  const group = removeParticipant(buildSplitGroup(), "b");

  expect(addParticipant(group, { id: "other", userId: "user-2", guestName: null })).toEqual(
    buildSplitGroup(),
  );
});

it("moves a removed member to formerMemberIds", () => {
  expect(removeParticipant(buildSplitGroup(), "b")).toMatchObject({
    memberIds: ["user-1", "user-3"],
    formerMemberIds: ["user-2"],
  });
});

it("refuses a participant beyond the limit", () => {
  const ids = Array.from({ length: MAX_PARTICIPANT_COUNT }, (_, index) => `p${index}`);

  expect(() => addParticipant(buildSplitGroup(ids), GUEST)).toThrow("participant limit");
});

describe("a group that stores as many participants as it can", () => {
  const formerGuests = Array.from({ length: MAX_STORED_PARTICIPANT_COUNT }, (_, index) => ({
    id: `p${index}`,
    userId: null,
    guestName: `Guest ${index}`,
    hasLeft: true,
    countsInBudget: false,
  }));
  const group = { ...buildSplitGroup([]), participants: formerGuests };

  it("refuses a new participant", () => {
    expect(() => addParticipant(group, GUEST)).toThrow("participant limit");
  });

  it("accepts a returning participant", () => {
    const { participants } = addParticipant(group, { ...GUEST, guestName: "Guest 0" });

    expect(participants[0]).toMatchObject({ id: "p0", hasLeft: false });
  });
});

it("refuses a claim on a participant with an account", () => {
  expect(() => claimGuest(buildSplitGroup(), "b", "user-9")).toThrow("not claimable");
});

it("refuses a claim by a former member", () => {
  const group = removeParticipant(addParticipant(buildSplitGroup(), GUEST), "b");

  expect(() => claimGuest(group, GUEST.id, "user-2")).toThrow("not claimable");
});
