import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import type { ConfirmOptions } from "../components/sheets/ConfirmSheet";
import { getDiscardOptions } from "../components/sheets/getDiscardOptions";
import { useDialogs } from "../providers/DialogProvider";

/**
 * Asks before an edited form is left. Returns `leaveForm`, which leaves without asking: call it
 * after saving, optionally with the navigation to perform in place of going back.
 */
export function useDiscardGuard(isDirty: boolean, confirmOptions?: Partial<ConfirmOptions>) {
  const navigation = useNavigation();
  const { confirmAction } = useDialogs();
  const isSaved = useRef(false);

  function confirmDiscard(): Promise<boolean> {
    if (isSaved.current) return Promise.resolve(true);
    return confirmAction({ ...getDiscardOptions(), ...confirmOptions });
  }

  usePreventRemove(isDirty, ({ data }) => {
    void confirmDiscard().then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });

  return function leaveForm(navigate = () => navigation.goBack()): void {
    isSaved.current = true;
    navigate();
  };
}
