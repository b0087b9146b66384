import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {FailureNotice} from '../../components/Notice';
import {ProfileFields} from '../../components/ProfileFields';
import {Screen} from '../../components/Screen';
import {useLeaveGuard} from '../../hooks/useLeaveGuard';
import {useProfileForm} from '../../hooks/useProfileForm';
import {useUserChange} from '../../hooks/useUser';
import type {BookScreenProps} from '../../navigation/routes';

export function Profile({navigation}: BookScreenProps<'Profile'>): ReactNode {
  const {t} = useTranslation();
  const form = useProfileForm();
  const change = useUserChange();
  const allowLeaving = useLeaveGuard(form.formState.isDirty);
  const save = form.submit(async profile => {
    await change.mutateAsync(profile);
    allowLeaving();
    navigation.goBack();
  });
  return (
    <Screen
      footer={
        <Button title={t('common.save')} busy={form.busy} onPress={save} />
      }>
      <ProfileFields form={form} />
      <FailureNotice error={form.failure} />
    </Screen>
  );
}
