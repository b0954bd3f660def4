import { createContext, use, type Context } from 'react';

/** A context and a hook that throws if the provider `name` is missing. */
export function createRequiredContext<Value>(name: string): [Context<Value | null>, () => Value] {
  const context = createContext<Value | null>(null);

  function useRequiredContext(): Value {
    const value = use(context);
    if (value === null) throw new Error(`${name} is missing from the component tree`);
    return value;
  }

  return [context, useRequiredContext];
}
