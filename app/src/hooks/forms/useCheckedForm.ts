import {zodResolver} from '@hookform/resolvers/zod';
import {useRef, useState} from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type * as z from 'zod';
import {ApiError} from '@/services/http/ApiError';

export type CheckedForm<Typed extends FieldValues, Checked> = UseFormReturn<
  Typed,
  unknown,
  Checked
> & {
  /**
   * Makes a handler that checks the fields and runs `save`, once however often it is tapped.
   * What the server refuses goes under its field, and any other error into `failure`.
   */
  submit(save: (values: Checked) => Promise<unknown>): () => Promise<void>;
  failure: unknown;
  busy: boolean;
};

/** A form whose rules are core's field schemas. */
export function useCheckedForm<Typed extends FieldValues, Checked>(
  schema: z.ZodType<Checked, Typed>,
  defaultValues: NoInfer<Typed>,
): CheckedForm<Typed, Checked> {
  const form = useForm<Typed, unknown, Checked>({
    resolver: zodResolver(schema),
    defaultValues: defaultValues as DefaultValues<Typed>,
  });
  const [failure, setFailure] = useState<unknown>();
  const running = useRef(false);

  function show(error: unknown): void {
    const fields = Object.entries(
      (error instanceof ApiError && error.details.fields) || {},
    );
    const ours = fields.filter(([name]) => name in defaultValues);
    ours.forEach(([name, message]) =>
      form.setError(name as Path<Typed>, {message}),
    );
    if (ours.length === 0) setFailure(error);
  }

  return {
    ...form,
    failure,
    busy: form.formState.isSubmitting,
    submit: save => async () => {
      if (running.current) return;
      running.current = true;
      setFailure(undefined);
      await form.handleSubmit(values => save(values).catch(show))();
      running.current = false;
    },
  };
}
