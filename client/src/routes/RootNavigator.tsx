import { useAccountState } from "../providers/AccountProvider";
import { SessionProvider } from "../providers/SessionProvider";
import { LaunchFailedScreen, LaunchScreen } from "../screens/launch/LaunchScreen";
import { NavigationRoot } from "./NavigationRoot";
import { SignedInNavigator } from "./SignedInNavigator";
import { SignedOutNavigator } from "./SignedOutNavigator";

export function RootNavigator() {
  const account = useAccountState();

  switch (account.status) {
    case "loading":
      return <LaunchScreen />;
    case "failed":
      return <LaunchFailedScreen cause={account.cause} />;
    case "signedIn":
      return (
        <SessionProvider key={account.session.userId} value={account.session}>
          <NavigationRoot>
            <SignedInNavigator />
          </NavigationRoot>
        </SessionProvider>
      );
    default:
      return (
        <NavigationRoot>
          <SignedOutNavigator />
        </NavigationRoot>
      );
  }
}
