import { useEffect } from "react";
import { Platform } from "react-native";
import { useStore } from "zustand";
import { useIsConnected } from "../../hooks/useIsConnected";
import { useNotificationPermission } from "../../hooks/useNotificationPermission";
import { useIsForeground } from "../../providers/ServicesProvider";
import { useSession } from "../../providers/SessionProvider";
import { getPushTokenRegistration } from "../../services/notifications/PushTokenRegistration";

export function usePushTokenRegistration(): void {
  const session = useSession();
  const registration = getPushTokenRegistration(session);
  const { permission } = useNotificationPermission();
  const isAuthenticated = useStore(session.state, (state) => state.authStatus === "valid");
  const isConnected = useIsConnected();
  const isForeground = useIsForeground();
  const canRegister = permission === "granted" && isAuthenticated && isConnected && isForeground;

  useEffect(() => {
    // Reminders need no token, so a failure (always, in Expo Go on Android) is not shown.
    // The next reconnection or return to the app tries again.
    if (canRegister) void Promise.allSettled([registration.registerToken(Platform.OS)]);
  }, [canRegister, registration]);
}
