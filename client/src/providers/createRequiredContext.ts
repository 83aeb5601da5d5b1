import { createContext, useContext } from "react";

/** Returns a provider and a hook that throws when it is used outside that provider. */
export function createRequiredContext<Value>(name: string) {
  const Context = createContext<Value | null>(null);

  function useRequiredContext(): Value {
    const value = useContext(Context);
    if (value === null) throw new Error(`context ${name} has no provider above this component`);
    return value;
  }

  return [Context.Provider, useRequiredContext] as const;
}
