import {entryLock} from '@credit-book/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, ButtonRow} from '@/components/Button';
import {Card} from '@/components/Card';
import {kindOf, toneOf} from '@/components/ledger/entryLine';
import {EntryMarks} from '@/components/ledger/EntryMarks';
import {EntryPhoto} from '@/components/ledger/EntryPhoto';
import {MoneyFigure} from '@/components/MoneyFigure';
import {FailureNotice, Notice, StaleNotice} from '@/components/Notice';
import {Row} from '@/components/Row';
import {Screen} from '@/components/Screen';
import {Placard} from '@/components/States';
import {Txt} from '@/components/Txt';
import {useFormat} from '@/context/Localisation';
import {useConfirm} from '@/context/Prompts';
import {useSession} from '@/context/Session';
import {useEntry, useEntryDelete} from '@/hooks/data/useEntry';
import {useRole} from '@/hooks/data/useRole';
import {useNow} from '@/hooks/useNow';
import type {BookScreenProps} from '@/navigation/routes';
import {failedWith} from '@/services/http/ApiError';

/** One entry, for either role. */
export function EntryDetail({
  route,
  navigation,
}: BookScreenProps<'EntryDetail'>): ReactNode {
  const {fetchedAt = 0, currency, timeZone} = route.params;
  const {t} = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const isOwner = useRole() === 'owner';
  const detail = useEntry(route.params.entry);
  const entry = detail.data ?? route.params.entry;
  const lock = entryLock(entry, useSession().userId, useNow());
  const removal = useEntryDelete(entry.id);
  const amount = format.money(entry.amount, currency);

  async function remove(): Promise<void> {
    const sure = await confirm({
      title: t('owner.entry.deleteTitle'),
      message: t('owner.entry.deleteHelp', {amount}),
      confirm: t('common.delete'),
      danger: true,
    });
    if (sure) removal.mutate(undefined, {onSuccess: () => navigation.goBack()});
  }

  if (entry.deleted || failedWith(detail.error, 'not_found'))
    return (
      <Screen>
        <Placard
          icon="delete"
          tone="neutral"
          text={t('errors.request.not_found')}
        />
      </Screen>
    );

  return (
    <Screen
      footer={
        isOwner &&
        !lock && (
          <>
            <FailureNotice error={removal.error} />
            <ButtonRow>
              <Button
                grow
                danger
                look="tinted"
                icon="delete"
                title={t('common.delete')}
                busy={removal.isPending}
                onPress={remove}
              />
              <Button
                grow
                icon="edit"
                title={t('common.edit')}
                onPress={() => navigation.navigate('EditEntry', {entry})}
              />
            </ButtonRow>
          </>
        )
      }>
      <StaleNotice
        query={{
          isRefetchError: detail.isError,
          isRefetching: detail.isFetching,
          dataUpdatedAt: detail.dataUpdatedAt || fetchedAt,
        }}
      />
      <Card testID="entry-detail">
        <View>
          <Txt kind="detail">{kindOf(entry, t)}</Txt>
          <MoneyFigure
            amount={entry.amount}
            currency={currency}
            tone={toneOf(entry)}
          />
        </View>
        <EntryMarks line={entry} />
        {isOwner && entry.customerName ? (
          <Row
            icon="person"
            title={format.customerName(
              entry.customerName,
              Boolean(entry.customerDeleted),
            )}
            onPress={() =>
              navigation.navigate(
                'Ledger',
                {accountId: entry.accountId},
                {pop: true},
              )
            }
          />
        ) : null}
        <Row icon="event" title={format.moment(entry.occurredAt, timeZone)} />
        {entry.note ? <Row icon="notes" title={entry.note} /> : null}
        {entry.photoKey ? <EntryPhoto photoKey={entry.photoKey} /> : null}
      </Card>
      {entry.isTest && <Notice text={t('owner.entry.testHelp')} />}
      {detail.data?.revisions.length ? (
        <Card title={t('owner.entry.earlier')} icon="history">
          {detail.data.revisions.map((revision, index) => (
            <View key={index}>
              <Txt kind="title">{format.money(revision.amount, currency)}</Txt>
              {revision.note ? <Txt>{revision.note}</Txt> : null}
              <Txt kind="detail">
                {t('owner.entry.replaced', {
                  when: format.moment(revision.replacedAt, timeZone),
                })}
              </Txt>
            </View>
          ))}
        </Card>
      ) : null}
      {isOwner && lock && (
        <Notice tone="neutral" icon="lock" text={t(`errors.request.${lock}`)} />
      )}
    </Screen>
  );
}
