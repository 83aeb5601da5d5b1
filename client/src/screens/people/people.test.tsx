import { ApiError } from "@quadmate/common/api/ApiError";
import { toProfile } from "@quadmate/common/people/profile";
import type { User } from "@quadmate/common/users/user";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { buildUser, SUSPENSION } from "../../../../dev/fixtures/buildUser";
import { createTestServices } from "../../../test/createTestServices";
import { pressControl } from "../../../test/pressControl";
import { renderApp, type RenderOptions } from "../../../test/renderApp";
import { MultiPeoplePicker } from "../../components/people/MultiPeoplePicker";
import { listHiddenUserIds } from "../../services/people/hiddenUsers";

const MIRA = toProfile(buildUser({ id: "mira", displayName: "Mira Kapoor", course: "Design" }));
const JON = toProfile(buildUser({ id: "jon", displayName: "Jon Okafor" }));

const callApi = jest.fn();

afterEach(() => {
  callApi.mockReset();
});

function renderWithApi(options: RenderOptions) {
  return renderApp({
    ...options,
    services: { backend: { ...createTestServices().backend, callApi } },
  });
}

function renderProfile(user?: Partial<User>) {
  return renderWithApi({
    user,
    route: { name: "Profile", params: { userId: MIRA.id } },
    cachedQueries: { profiles: [{ profile: MIRA, fetchedAt: Date.now() }] },
  });
}

describe("Profile", () => {
  it("shows a stored profile offline", async () => {
    await renderProfile();

    expect(await screen.findByText("Design")).toBeOnTheScreen();
  });

  it("does not take a college with the same name for the user's own", async () => {
    await renderProfile({ collegeId: "another-college" });
    await screen.findByText("Design");

    expect(screen.queryByText("At your college")).toBeNull();
  });

  it("offers a retry for a profile that is not stored", async () => {
    await renderApp({ route: { name: "Profile", params: { userId: MIRA.id } } });

    expect(await screen.findByRole("button", { name: "Try again" })).toBeOnTheScreen();
  });

  it("hides a user as soon as they are blocked, also offline", async () => {
    await renderProfile();

    await pressControl("button", "Block Mira Kapoor");
    await pressControl("button", "Block");

    expect(screen.getByText("You blocked Mira Kapoor")).toBeOnTheScreen();
    expect(screen.queryByText("Design")).toBeNull();
  });

  it("explains and reverts a block that the server refuses", async () => {
    callApi.mockRejectedValue(new ApiError("tooManyBlocks", "refused", { limit: 500 }));
    const session = await renderProfile();
    await pressControl("button", "Block Mira Kapoor");
    await pressControl("button", "Block");

    await act(async () => session.outbox.resume());

    expect(await screen.findByText(/You can block up to 500 people/)).toBeOnTheScreen();
    expect(listHiddenUserIds(session)).toEqual([]);
  });

  it("does not show the stored profile of someone who blocked the user", async () => {
    await renderProfile({ hiddenUserIds: [MIRA.id] });

    expect(await screen.findByText("Profile not available")).toBeOnTheScreen();
    expect(screen.queryByText(/Mira/)).toBeNull();
  });
});

describe("Report", () => {
  it("asks for a reason", async () => {
    await renderProfile();
    await pressControl("button", "Report profile");

    await pressControl("button", "Send report");

    expect(screen.getByText("Choose a reason.")).toBeOnTheScreen();
  });

  it("queues the report and the block of a suspended user", async () => {
    const session = await renderProfile(SUSPENSION);
    await pressControl("button", "Report profile");
    await pressControl("radio", /Harassment/);
    await pressControl("switch", "Also block Mira Kapoor");

    await pressControl("button", "Send report");

    expect(session.outbox.state.getState().items).toMatchObject([
      { payload: { target: { type: "user", userId: MIRA.id }, reason: "harassment", note: null } },
      { payload: { userId: MIRA.id, isBlocked: true } },
    ]);
  });
});

describe("BlockedUsers", () => {
  it("removes an unblocked user from the list at once", async () => {
    const block = {
      blockerId: "user-1",
      blockedId: MIRA.id,
      displayName: MIRA.displayName,
      createdAt: 1,
    };
    await renderApp({
      route: { name: "BlockedUsers" },
      user: { hiddenUserIds: [MIRA.id] },
      cachedQueries: { blocks: [block] },
    });

    await pressControl("button", "Unblock Mira Kapoor");
    await pressControl("button", "Unblock");

    expect(screen.getByText("You haven’t blocked anyone")).toBeOnTheScreen();
  });
});

describe("EditProfile", () => {
  it("tells a suspended user why", async () => {
    await renderApp({ route: { name: "EditProfile" }, user: SUSPENSION });

    expect(screen.getByText(/This is for spam/)).toBeOnTheScreen();
  });

  it("shows no banner once the suspension has ended", async () => {
    await renderApp({ route: { name: "EditProfile" }, user: { ...SUSPENSION, suspendedUntil: 1 } });

    expect(screen.getByDisplayValue("Asha Rao")).toBeOnTheScreen();
    expect(screen.queryByText(/Suspended until/)).toBeNull();
  });
});

describe("MultiPeoplePicker", () => {
  async function renderPicker(maxCount: number, user?: Partial<User>) {
    const onChange = jest.fn();
    callApi.mockResolvedValue([MIRA, JON]);
    await renderWithApi({
      user,
      element: <MultiPeoplePicker selection={[JON]} maxCount={maxCount} onChange={onChange} />,
    });
    await screen.findByRole("checkbox", { name: /Jon Okafor/ });
    return onChange;
  }

  it("adds a person to the selection", async () => {
    const onChange = await renderPicker(2);

    await pressControl("checkbox", /Mira Kapoor/);

    expect(onChange).toHaveBeenCalledWith([JON, MIRA]);
  });

  it("adds nobody beyond maxCount", async () => {
    const onChange = await renderPicker(1);

    await pressControl("checkbox", /Mira Kapoor/);

    expect(onChange).not.toHaveBeenCalled();
  });

  it("narrows the results before the server answers", async () => {
    await renderPicker(2);

    fireEvent.changeText(screen.getByPlaceholderText("Search by name"), "kap");

    expect(screen.getByRole("checkbox")).toHaveTextContent(/Mira Kapoor/);
  });

  it("omits a hidden user whom the server still returns", async () => {
    await renderPicker(2, { hiddenUserIds: [MIRA.id] });

    expect(screen.queryByText("Mira Kapoor")).toBeNull();
  });
});
