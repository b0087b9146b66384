import {sameValue} from '@credit-book/core';
import {useState} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useSession} from '@/context/Session';
import {ApiError} from '@/services/http/ApiError';
import type {CheckedForm} from './useCheckedForm';

/** A save that was sent, and so may be what the server holds. */
export interface Try<Change> {
  change: Change;
  /** What the form showed then, as JSON. */
  shown: string;
}

export interface SavePlan<Checked, Change> {
  /** Names what is edited. */
  subject: string;
  /** What the form opened on. */
  base: unknown;
  /** Remembered until a save succeeds, so it must hold no secret. */
  changeFrom(values: Checked): Change | Promise<Change>;
  /** Resolves to false if the user thought better of it, and nothing was stored. */
  send(change: Change, earlier: Change[], values: Checked): Promise<boolean>;
  /** What the form shows is now stored. */
  onSaved(): void | Promise<void>;
  /** For a form whose draft outlives the app. */
  drafted?: {
    tries: Try<Change>[];
    keepTries(tries: Try<Change>[]): Promise<void>;
  };
  /** What the user can change meanwhile, where that is more than this form's fields. */
  shown?(): unknown;
}

export interface FormSave {
  save(): Promise<void>;
  busy: boolean;
  failure: unknown;
  /** `unsure`: a save has had no answer. `overtaken`: the last one was stored, but the form changed while it ran. */
  standing: 'unsent' | 'unsure' | 'overtaken';
}

/** A form that is left and opened again on the same copy has learnt nothing about its earlier saves. */
const leftOpen = new WeakMap<
  object,
  Map<string, {base: unknown; changes: unknown[]}>
>();

/** Saves a form so that what it shows ends up stored, whatever became of its earlier saves. */
export function useFormSave<Typed extends FieldValues, Checked, Change>(
  form: CheckedForm<Typed, Checked>,
  {
    subject,
    base,
    drafted,
    shown = form.getValues,
    ...plan
  }: SavePlan<Checked, Change>,
): FormSave {
  const {cache} = useSession();
  const [standing, setStanding] = useState<FormSave['standing']>(
    drafted?.tries.length ? 'unsure' : 'unsent',
  );

  function recall(): Try<Change>[] {
    if (drafted?.tries.length) return drafted.tries;
    const left = leftOpen.get(cache)?.get(subject);
    return left && sameValue(left.base, base)
      ? left.changes.map(change => ({change: change as Change, shown: ''}))
      : [];
  }

  function remember(tries: Try<Change>[]): void {
    const subjects = leftOpen.get(cache) ?? new Map();
    leftOpen.set(
      cache,
      subjects.set(subject, {base, changes: tries.map(({change}) => change)}),
    );
  }

  async function keep(
    tries: Try<Change>[],
    next: FormSave['standing'],
  ): Promise<void> {
    remember(tries);
    setStanding(next);
    await drafted?.keepTries(tries);
  }

  const save = form.submit(async values => {
    const earlier = recall();
    const sent = {
      shown: JSON.stringify(shown()),
      change: await plan.changeFrom(values),
    };
    // Before it is sent, since the app may be closed before any answer.
    await keep([...earlier, sent], 'unsure');
    const stored = await plan
      .send(
        sent.change,
        earlier.map(({change}) => change),
        values,
      )
      .catch(async error => {
        if (error instanceof ApiError && !error.outcomeUnknown)
          await keep(earlier, standing);
        throw error;
      });
    if (!stored) return keep(earlier, standing);
    if (JSON.stringify(shown()) !== sent.shown) return setStanding('overtaken');
    remember([]);
    await plan.onSaved();
  });

  return {save, standing, busy: form.busy, failure: form.failure};
}
