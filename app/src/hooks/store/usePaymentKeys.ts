import {
  orBlank,
  PAY_MODES,
  secretKeyField,
  type PayMode,
} from '@credit-book/core';
import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {useWatch} from 'react-hook-form';
import * as z from 'zod';
import {useRepository} from '../../context/Session';
import {useCheckedForm, type CheckedForm} from '../useCheckedForm';
import {useOwnStore} from '../useOwnStore';
import {useShowStore} from './useStoreSave';

export type KeyMode = Exclude<PayMode, 'none'>;

const schema = z.object({
  testSecretKey: orBlank(secretKeyField),
  liveSecretKey: orBlank(secretKeyField),
  /** Null until the owner picks one. */
  payMode: z.enum(PAY_MODES).nullable(),
});
export type KeysForm = CheckedForm<
  z.input<typeof schema>,
  z.output<typeof schema>
>;

interface PaymentKeys {
  form: KeysForm;
  mode: PayMode;
  /** Whether the server holds a key for each mode. */
  held: Record<KeyMode, boolean>;
  allows(mode: PayMode): boolean;
  changed: boolean;
  save(onSaved: () => void): () => Promise<void>;
  removal: UseMutationResult<void, Error, KeyMode>;
}

/** A typed key lives in this form alone. It skips `useMutation`, whose cache would hold it. */
export function usePaymentKeys(): PaymentKeys {
  const {changePaymentSettings} = useRepository();
  const store = useOwnStore();
  const show = useShowStore();
  const form = useCheckedForm(schema, {
    testSecretKey: '',
    liveSecretKey: '',
    payMode: null,
  });
  const [test, live, picked] = useWatch({
    control: form.control,
    name: ['testSecretKey', 'liveSecretKey', 'payMode'],
  });
  const held = {test: store.hasTestKeys, live: store.hasLiveKeys};
  const allowed = {
    none: true,
    test: held.test || test.trim() !== '',
    live: (held.live || live.trim() !== '') && store.liveAvailable,
  };
  const mode = picked && allowed[picked] ? picked : store.payMode;

  return {
    form,
    mode,
    held,
    allows: option => allowed[option],
    changed: test !== '' || live !== '' || mode !== store.payMode,
    save: onSaved =>
      form.submit(async keys => {
        await show(
          await changePaymentSettings({
            testSecretKey: keys.testSecretKey ?? undefined,
            liveSecretKey: keys.liveSecretKey ?? undefined,
            payMode: mode === store.payMode ? undefined : mode,
          }),
        );
        onSaved();
      }),
    removal: useMutation({
      mutationFn: async (of: KeyMode) =>
        show(await changePaymentSettings({[`${of}SecretKey`]: null})),
    }),
  };
}
