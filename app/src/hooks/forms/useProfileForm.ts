import {
  formatPhone,
  nameField,
  plainTyping,
  orBlank,
  ownPhoneField,
} from '@credit-book/core';
import * as z from 'zod';
import {useUser} from '../data/useUser';
import {useCheckedForm, type CheckedForm} from './useCheckedForm';

const schema = z.object({
  displayName: nameField,
  phone: orBlank(ownPhoneField),
});

export type ProfileForm = CheckedForm<
  z.input<typeof schema>,
  z.output<typeof schema>
>;

export function useProfileForm(): ProfileForm {
  const {displayName, phone} = useUser();
  return useCheckedForm(schema, {
    displayName,
    phone: phone ? plainTyping(formatPhone(phone)) : '',
  });
}
