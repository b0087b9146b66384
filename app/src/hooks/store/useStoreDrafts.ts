import {
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useEffect, useEffectEvent, useState} from 'react';
import type {FieldValues} from 'react-hook-form';
import type * as z from 'zod';
import {useSession} from '../../context/Session';
import {reportCrash} from '../../services/device/crashReports';
import {
  readStoreDrafts,
  writeStoreDraft,
  type Draft,
  type DraftName,
  type Drafts,
} from '../../services/storeDrafts';
import {keys} from '../queryKeys';
import {useCheckedForm, type CheckedForm} from '../useCheckedForm';

export function useStoreDrafts(): UseQueryResult<Drafts> {
  const {scope} = useSession();
  return useQuery({
    queryKey: keys.storeDrafts,
    queryFn: () => readStoreDrafts(scope),
    staleTime: 'static',
    meta: {saved: false},
  });
}

export function useDraftWriter(): (
  name: DraftName,
  draft: Draft | null,
) => Promise<void> {
  const {scope} = useSession();
  const queries = useQueryClient();
  return (name, draft) => {
    queries.setQueryData<Drafts>(keys.storeDrafts, drafts => ({
      ...drafts,
      [name]: draft,
    }));
    return writeStoreDraft(scope, name, draft).catch(reportCrash);
  };
}

interface Plan<Base, Typed, Checked> {
  name: DraftName;
  schema: z.ZodType<Checked, Typed>;
  /** What the form opens on. A draft brings back its own. */
  base: Base;
  /** The fields before any change. */
  typedFrom(base: Base): NoInfer<Typed>;
  /** Whether a draft begun on that base is still wanted. */
  resumes?(base: Base): boolean;
}

export interface DraftedForm<Base, Typed extends FieldValues, Checked> {
  form: CheckedForm<Typed, Checked>;
  base: Base;
  /** It opened on a draft from earlier. */
  resumed: boolean;
  changed: boolean;
  drop(): Promise<void>;
}

/** A form that writes each change to the device. Mount it once the drafts have loaded. */
export function useDraftedForm<Base, Typed extends FieldValues, Checked>({
  name,
  schema,
  resumes = () => true,
  ...plan
}: Plan<Base, Typed, Checked>): DraftedForm<Base, Typed, Checked> {
  const draft = useStoreDrafts().data?.[name];
  const write = useDraftWriter();
  const [{base, clean, earlier}] = useState(() => {
    const kept = draft && resumes(draft.base as Base) ? draft : undefined;
    const opened = kept ? (kept.base as Base) : plan.base;
    return {base: opened, clean: plan.typedFrom(opened), earlier: kept?.values};
  });
  const form = useCheckedForm(schema, {...clean, ...earlier});
  const [changed, setChanged] = useState(Boolean(earlier));

  const onChange = useEffectEvent((values: Typed) => {
    const differs = Object.keys(clean).some(
      field => JSON.stringify(values[field]) !== JSON.stringify(clean[field]),
    );
    setChanged(differs);
    void write(name, differs ? {base, values: {...values}} : null);
  });
  const {subscribe} = form;
  useEffect(
    () =>
      subscribe({
        formState: {values: true},
        callback: ({values}) => onChange(values),
      }),
    [subscribe],
  );

  return {
    form,
    base,
    resumed: Boolean(earlier),
    changed,
    drop: () => write(name, null),
  };
}
