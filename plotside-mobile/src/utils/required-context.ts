import { createContext, use, type Provider } from 'react';

/** Creates a provider and a hook that throws when it is called outside that provider. */
export function createRequiredContext<Value>(name: string): [Provider<Value | null>, () => Value] {
  const context = createContext<Value | null>(null);
  function useRequiredContext(): Value {
    const value = use(context);
    if (value === null) throw new Error(`The ${name} context has no provider above this component`);
    return value;
  }
  return [context.Provider, useRequiredContext];
}
