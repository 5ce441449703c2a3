import { faultsOf, routes, type RouteName, type RouteSchemas } from '@scholarship/domain';
import { useState } from 'react';
import { invalidInput } from '@/services/apiError';
import { useAction } from './useAction';

export interface Form<Name extends string> {
  /** Spread onto a `Field`. */
  field: (name: Name) => {
    value: string;
    error?: string;
    onChangeText: (text: string) => void;
    onSubmitEditing: () => void;
  };
  submit: () => void;
  busy: boolean;
  dirty: boolean;
  /** A failure that no field shows. */
  message: string | undefined;
}

/** Text fields for a route's body, checked by the route's own schema before they are sent. */
export function useForm<Name extends string>(
  route: RouteName,
  initial: Record<Name, string>,
  send: (values: Record<Name, string>, clear: () => void) => Promise<unknown>,
): Form<Name> {
  const [values, setValues] = useState(initial);
  const [sent, setSent] = useState(initial);

  const { run, busy, error, problems } = useAction(async () => {
    setSent(values);
    const checked = (routes[route].schemas as RouteSchemas).body?.safeParse(values);
    if (checked?.error) throw invalidInput(faultsOf(checked.error));
    await send(values, () => setValues(initial));
  });
  const submit = (): void => void run();

  return {
    field: (name) => ({
      value: values[name],
      error: values[name] === sent[name] ? problems[name] : undefined,
      onChangeText: (text) => setValues((current) => ({ ...current, [name]: text })),
      onSubmitEditing: submit,
    }),
    submit,
    busy,
    dirty: (Object.keys(values) as Name[]).some((name) => values[name] !== initial[name]),
    message: error?.problems.some(({ field }) => field in values) ? undefined : error?.message,
  };
}
