import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, ButtonRow} from '@/components/Button';
import {Card} from '@/components/Card';
import {kindOf, toneOf} from '@/components/ledger/entryLine';
import {EntryMarks} from '@/components/ledger/EntryMarks';
import {FailureNotice} from '@/components/Notice';
import {Txt} from '@/components/Txt';
import {useFormat} from '@/context/Localisation';
import {useOwnStore} from '@/context/OwnStore';
import {useConfirm, useToast} from '@/context/Prompts';
import {useCustomers} from '@/hooks/data/useCustomers';
import {useErrorText} from '@/hooks/useErrorText';
import {ApiError, type FailureCode} from '@/services/http/ApiError';
import type {OutboxItem} from '@/services/outbox/format';
import {fixFor, useFix} from './useFixes';
import {unsentLine} from './useUnsentLines';

const FIX_TITLES = {
  confirm: 'owner.entry.overLimitConfirm',
  restore: 'owner.terms.restore',
  withoutPhoto: 'owner.outbox.withoutPhoto',
  retry: 'common.retry',
} as const;

export function UnsentCard({item}: {item: OutboxItem}): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const errorText = useErrorText();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const toast = useToast();
  const {currency, timeZone} = useOwnStore();
  const line = unsentLine(item, timeZone);
  const account = useCustomers().data?.find(({id}) => id === line.accountId);
  const amount = format.money(line.amount, currency);
  const fix = fixFor(item);
  const action = useFix(item);

  async function discard(): Promise<void> {
    const sure = await confirm({
      title: t('owner.outbox.discardTitle'),
      message: t('owner.outbox.discardHelp', {amount}),
      confirm: t('owner.outbox.discard'),
      danger: true,
    });
    // A failure shows on the card; if the item has left, so has the card.
    if (sure && !(await action.mutateAsync('discard').catch(() => true)))
      toast(t('owner.outbox.movedOn'));
  }

  return (
    <Card testID="unsent">
      <View>
        {account && (
          <Txt kind="title">
            {format.customerName(account.name, account.customerDeleted)}
          </Txt>
        )}
        <Txt kind="heading" tone={toneOf(line)}>
          {amount}
        </Txt>
        <Txt kind="detail">
          {t('owner.entry.kindAndTime', {
            kind: kindOf(line, t),
            time: format.moment(line.occurredAt, timeZone),
          })}
        </Txt>
        {line.note ? <Txt kind="detail">{line.note}</Txt> : null}
      </View>
      <EntryMarks line={line} />
      {item.lastError ? (
        <View>
          <Txt kind="detail" tone={fix ? 'danger' : 'warning'}>
            {errorText.request(new ApiError(item.lastError as FailureCode))}
          </Txt>
          {!fix && (
            <Txt kind="detail">
              {t('owner.outbox.tries', {tries: item.tries})}
            </Txt>
          )}
        </View>
      ) : null}
      <FailureNotice error={action.error} />
      {fix && (
        <Button
          title={t(FIX_TITLES[fix])}
          busy={action.isPending}
          onPress={() => action.mutate(fix)}
        />
      )}
      {item.state === 'in_doubt' ? (
        <Txt kind="detail">{t('owner.outbox.inDoubt')}</Txt>
      ) : (
        <ButtonRow>
          <Button
            grow
            danger
            look="tinted"
            title={t('owner.outbox.discard')}
            onPress={discard}
          />
          <Button
            grow
            look="tinted"
            title={t('common.edit')}
            onPress={() => navigation.navigate('FixEntry', {item})}
          />
        </ButtonRow>
      )}
    </Card>
  );
}
