import {
  createContext,
  useContext,
  useMemo,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from "react";
import { ConfirmSheet, type ConfirmOptions } from "../components/sheets/ConfirmSheet";
import { MenuSheet, type MenuOptions } from "../components/sheets/MenuSheet";
import { SheetHost } from "../components/sheets/SheetHost";
import { createRequiredContext } from "./createRequiredContext";

interface Dialogs {
  /** Resolves to whether the user confirmed. */
  confirmAction: (options: ConfirmOptions) => Promise<boolean>;
  showMenu: (options: MenuOptions) => void;
}

const [DialogContextProvider, useDialogs] = createRequiredContext<Dialogs>("Dialogs");
export { useDialogs };

const IsDialogOpenContext = createContext(false);

export function useIsDialogOpen(): boolean {
  return useContext(IsDialogOpenContext);
}

export function DialogProvider({ children }: PropsWithChildren) {
  const [dialog, setDialog] = useState<ReactNode>(null);
  const nextKey = useRef(0);

  const dialogs = useMemo<Dialogs>(
    () => ({
      confirmAction: (options) =>
        new Promise((resolve) => {
          function handleResult(isConfirmed: boolean) {
            setDialog(null);
            resolve(isConfirmed);
          }
          setDialog(<ConfirmSheet key={nextKey.current++} {...options} onResult={handleResult} />);
        }),
      showMenu: (options) =>
        setDialog(
          <MenuSheet key={nextKey.current++} {...options} onClose={() => setDialog(null)} />,
        ),
    }),
    [],
  );

  return (
    <DialogContextProvider value={dialogs}>
      <SheetHost>
        <IsDialogOpenContext value={dialog !== null}>{children}</IsDialogOpenContext>
        {dialog}
      </SheetHost>
    </DialogContextProvider>
  );
}
