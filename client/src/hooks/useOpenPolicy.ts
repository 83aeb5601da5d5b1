import type { PolicyName } from "@quadmate/common/support/policyName";
import { openBrowserAsync } from "expo-web-browser";
import { useServices } from "../providers/ServicesProvider";
import { useTheme } from "../providers/ThemeProvider";
import { useAsyncAction } from "./useAsyncAction";

/** Returns a function that opens a policy page in the in-app browser. */
export function useOpenPolicy(): (policyName: PolicyName) => Promise<void> {
  const { backend } = useServices();
  const { colors } = useTheme();
  const [openPolicy] = useAsyncAction((policyName: PolicyName) =>
    openBrowserAsync(`${backend.functionsUrl}/handlePolicyRequest/${policyName}`, {
      toolbarColor: colors.background,
      controlsColor: colors.accent,
    }),
  );
  return openPolicy;
}
