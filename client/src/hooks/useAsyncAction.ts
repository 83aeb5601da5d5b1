import { useRef, useState } from "react";
import { showErrorToast } from "../components/feedback/showToast";

/** Wraps a button's action: ignores presses while it runs, and shows its failure as a toast. */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<unknown>,
) {
  const [isPending, setIsPending] = useState(false);
  const isRunning = useRef(false);

  async function runAction(...actionArguments: Arguments): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsPending(true);
    try {
      await action(...actionArguments);
    } catch (error) {
      showErrorToast(error);
    } finally {
      isRunning.current = false;
      setIsPending(false);
    }
  }

  return [runAction, isPending] as const;
}
