import {createContext, useContext, type Context} from 'react';

/** A context and its hook, which throws outside the provider. */
export function requiredContext<Value>(
  name: string,
): [Context<Value | undefined>, () => Value] {
  const context = createContext<Value | undefined>(undefined);
  function useValue(): Value {
    const value = useContext(context);
    if (value === undefined) throw new Error(`${name} is missing`);
    return value;
  }
  return [context, useValue];
}
