import { act, renderHook } from "@testing-library/react-native";
import { z } from "zod";
import { createStore } from "zustand/vanilla";
import { ServicesProvider } from "../providers/ServicesProvider";
import { SessionProvider } from "../providers/SessionProvider";
import { useLiveQuery } from "./useLiveQuery";

function renderInBackground() {
  const deviceState = createStore(() => ({ isOnline: true, isForeground: true }));
  const session = { state: createStore(() => ({ authStatus: "valid" })) };
  const listeners = new Set();
  const subscribe = (onData) => {
    listeners.add(onData);
    onData("Hello");
    return () => listeners.delete(onData);
  };
  const wrapper = ({ children }) => (
    <ServicesProvider value={{ deviceState }}>
      <SessionProvider value={session}>{children}</SessionProvider>
    </ServicesProvider>
  );

  const query = { key: "greeting", cacheKey: null, schema: z.string(), subscribe };
  const { result } = renderHook(() => useLiveQuery(query), { wrapper });
  act(() => deviceState.setState({ isForeground: false }));
  return { deviceState, listeners, result };
}

it("keeps its data with no listener in the background", () => {
  const { listeners, result } = renderInBackground();

  expect(listeners.size).toBe(0);
  expect(result.current.data).toBe("Hello");
});

it("listens again in the foreground", () => {
  const { deviceState, listeners } = renderInBackground();

  act(() => deviceState.setState({ isForeground: true }));

  expect(listeners.size).toBe(1);
});
