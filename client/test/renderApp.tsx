import type { RecordChanges } from "@quadmate/common/records/syncedCollections";
import type { User } from "@quadmate/common/users/user";
import { act, render } from "@testing-library/react-native";
import type { ReactNode } from "react";
import { buildUser } from "../../dev/fixtures/buildUser";
import type { AppServices } from "../src/interfaces/AppServices";
import { AccountProvider } from "../src/providers/AccountProvider";
import { AppProviders } from "../src/providers/AppProviders";
import { SessionProvider } from "../src/providers/SessionProvider";
import { NavigationRoot } from "../src/routes/NavigationRoot";
import type { RouteParams } from "../src/routes/routeParams";
import { SignedInNavigator } from "../src/routes/SignedInNavigator";
import { AccountController } from "../src/services/session/AccountController";
import { openSession } from "../src/services/session/openSession";
import type { Session } from "../src/services/session/Session";
import { createTestServices } from "./createTestServices";

export interface RenderOptions {
  /** Opened above the tabs. `Tabs` selects a tab. */
  route?: { name: keyof RouteParams; params?: object };
  /** Rendered in place of the navigator. */
  element?: ReactNode;
  user?: Partial<User>;
  records?: RecordChanges;
  /** Results of live queries, by `cacheKey`. */
  cachedQueries?: Record<string, unknown>;
  services?: Partial<AppServices>;
}

const openSessions: Session[] = [];

afterEach(() => {
  for (const session of openSessions.splice(0)) session.stop();
});

/** Renders the signed-in app offline, with in-memory storage and no connection to a server. */
export async function renderApp(options: RenderOptions = {}): Promise<Session> {
  const services = createTestServices(options.services);
  const session = await openSession(services, buildUser(options.user));
  openSessions.push(session);
  session.records.applyChanges(options.records ?? {});
  for (const [cacheKey, data] of Object.entries(options.cachedQueries ?? {})) {
    await session.storage.writeValue(`cache/${cacheKey}`, data);
  }

  const { route = { name: "Tabs" } } = options;
  const routes = route.name === "Tabs" ? [route] : [{ name: "Tabs" }, route];
  render(
    <AppProviders services={services}>
      <AccountProvider value={new AccountController(services)}>
        <SessionProvider value={session}>
          <NavigationRoot initialState={{ routes }}>
            {options.element ?? <SignedInNavigator />}
          </NavigationRoot>
        </SessionProvider>
      </AccountProvider>
    </AppProviders>,
  );
  await act(() => session.records.flushWrites());
  return session;
}
