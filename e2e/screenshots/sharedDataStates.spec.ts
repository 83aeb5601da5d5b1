import { getVisibleText, pressButton, selectTab } from "../support/actions";
import { setAirplaneMode } from "../support/airplaneMode";
import { captureScreen } from "../support/captureScreen";
import { getChatRow, openChat } from "../support/chats";
import { test } from "../support/fixtures";
import { holdQueries } from "../support/holdQueries";
import { createMediaChat } from "../support/mediaChat";
import { openSplits } from "../support/moneyActions";

test("shared data that is loading, offline or failed", async ({ openDevice }) => {
  const page = await openDevice((await createMediaChat()).ashaId);
  await selectTab(page, "Chats");
  await getChatRow(page, "Mira Kapoor").waitFor();
  await holdQueries(page);

  await selectTab(page, "Campus");
  await captureScreen(page, "campus-loading");
  await openSplits(page);
  await captureScreen(page, "splits-loading");
  await openChat(page, "Mira Kapoor");
  await captureScreen(page, "chats-loading");
  await pressButton(page, "Back");

  await setAirplaneMode(page, true);
  await pressButton(page, "New chat");
  await getVisibleText(page, "That didn’t load").waitFor();
  await captureScreen(page, "people-search-failed");
  await pressButton(page, "Back");
  await selectTab(page, "Campus");
  await captureScreen(page, "campus-offline");
});
