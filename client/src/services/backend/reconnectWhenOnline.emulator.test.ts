import { disableNetwork, doc, getDocFromServer } from "firebase/firestore";
import { createStore } from "zustand/vanilla";
import { createSignedInClient } from "../../../../server/test/testClients";
import { reconnectWhenOnline } from "./reconnectWhenOnline";

it("serves a read that starts as the device comes online", async () => {
  const { id, firestore } = await createSignedInClient();
  const deviceState = createStore(() => ({ isOnline: false, isForeground: true }));
  reconnectWhenOnline(firestore, deviceState);
  // Like a stream in backoff, a disabled one does not reconnect by itself.
  await disableNetwork(firestore);

  deviceState.setState({ isOnline: true });

  expect((await getDocFromServer(doc(firestore, "users", id))).exists()).toBe(true);
});
