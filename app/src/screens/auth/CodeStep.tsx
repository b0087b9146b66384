import {signInCodeField} from '@credit-book/core';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import * as z from 'zod';
import {Button, ButtonRow} from '../../components/Button';
import {Card} from '../../components/Card';
import {FormField} from '../../components/Field';
import {FailureNotice} from '../../components/Notice';
import {useToast} from '../../context/Prompts';
import {useCheckedForm} from '../../hooks/useCheckedForm';
import {useSignIn} from '../../hooks/useSignIn';

const schema = z.object({code: signInCodeField});

interface Props {
  email: string;
  onOtherEmail(): void;
}

export function CodeStep({email, onOtherEmail}: Props): ReactNode {
  const {t} = useTranslation();
  const toast = useToast();
  const {sendCode, verify} = useSignIn();
  const form = useCheckedForm(schema, {code: ''});
  const [resendFailure, setResendFailure] = useState<unknown>();
  const signIn = form.submit(({code}) => verify(email, code));

  function resend(): void {
    setResendFailure(undefined);
    sendCode(email).then(() => toast(t('auth.resent')), setResendFailure);
  }

  return (
    <Card>
      <FormField
        control={form.control}
        name="code"
        kind="number"
        icon="pin"
        autoFocus
        autoComplete="one-time-code"
        label={t('auth.code')}
        help={t('auth.codeSent', {email})}
        onSubmitEditing={signIn}
      />
      <FailureNotice error={resendFailure ?? form.failure} />
      <Button title={t('auth.verify')} busy={form.busy} onPress={signIn} />
      <ButtonRow>
        <Button grow look="plain" title={t('auth.resend')} onPress={resend} />
        <Button
          grow
          look="plain"
          title={t('auth.otherEmail')}
          onPress={onOtherEmail}
        />
      </ButtonRow>
    </Card>
  );
}
