import {detailsOf, type StoreDetails} from '@credit-book/core';
import {useNavigation} from '@react-navigation/native';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type * as z from 'zod';
import {useToast} from '../../context/Prompts';
import type {StoreSection} from '../../services/storeDrafts';
import type {CheckedForm} from '../useCheckedForm';
import {useLeaveGuard} from '../useLeaveGuard';
import {useOwnStore} from '../useOwnStore';
import {useDraftedForm} from './useStoreDrafts';
import {useStoreSave, type OpenClash} from './useStoreSave';

type Change = Partial<StoreDetails>;

interface Plan<Typed, Checked> {
  name: StoreSection;
  schema: z.ZodType<Checked, Typed>;
  typedFrom(store: StoreDetails): NoInfer<Typed>;
  changeFrom(values: NoInfer<Checked>): Change | Promise<Change>;
}

export interface SectionState {
  resumed: boolean;
  busy: boolean;
  failure: unknown;
  clash: OpenClash | undefined;
  save(): Promise<void>;
  /** Leaves without asking, and keeps the draft. */
  finishLater(): void;
}

export type Section<Typed extends FieldValues, Checked> = SectionState & {
  form: CheckedForm<Typed, Checked>;
};

/** One section's editor: its draft, the question on leaving, and a save that touches nothing else. */
export function useStoreSection<Typed extends FieldValues, Checked>({
  changeFrom,
  ...plan
}: Plan<Typed, Checked>): Section<Typed, Checked> {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const {save, clash} = useStoreSave();
  const {form, base, resumed, changed, drop} = useDraftedForm({
    ...plan,
    base: detailsOf(useOwnStore()),
  });
  const allowLeaving = useLeaveGuard(changed, drop);

  function leave(): void {
    allowLeaving();
    // A slow save can end after the owner has gone elsewhere.
    if (navigation.isFocused()) navigation.goBack();
  }

  return {
    form,
    resumed,
    clash,
    busy: form.busy,
    failure: form.failure,
    finishLater: leave,
    save: form.submit(async values => {
      if (changed) {
        if (!(await save(base, await changeFrom(values)))) return;
        // Or an app closed just now would offer the saved changes as unsaved.
        await drop();
        toast(t('store.edit.saved'));
      }
      leave();
    }),
  };
}
