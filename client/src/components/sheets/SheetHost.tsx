import { PortalProvider } from "@gorhom/portal";
import {
  useEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type SetStateAction,
} from "react";
import { View } from "react-native";
import { createRequiredContext } from "../../providers/createRequiredContext";

const [SheetCountSetterProvider, useSheetCountSetter] =
  createRequiredContext<Dispatch<SetStateAction<number>>>("SheetHost");

/** Renders sheets above `children`, and hides `children` from TalkBack while a sheet is open. */
export function SheetHost({ children }: PropsWithChildren) {
  const [sheetCount, setSheetCount] = useState(0);

  return (
    <SheetCountSetterProvider value={setSheetCount}>
      <PortalProvider>
        <View
          collapsable={false}
          importantForAccessibility={sheetCount > 0 ? "no-hide-descendants" : "auto"}
          className="flex-1"
        >
          {children}
        </View>
      </PortalProvider>
    </SheetCountSetterProvider>
  );
}

/** Counts the calling component as an open sheet while it is mounted. */
export function useSheetRegistration(): void {
  const setSheetCount = useSheetCountSetter();

  useEffect(() => {
    setSheetCount((count) => count + 1);
    return () => setSheetCount((count) => count - 1);
  }, [setSheetCount]);
}
