import {toFils} from '@credit-book/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {FailureNotice, Notice, StaleNotice} from '../../components/Notice';
import {Row} from '../../components/Row';
import {Screen} from '../../components/Screen';
import {Unloaded} from '../../components/States';
import {Txt} from '../../components/Txt';
import {useOutbox} from '../../context/Outbox';
import {useConfirm} from '../../context/Prompts';
import {useFormat} from '../../context/Reader';
import {useErasure} from '../../hooks/useErasure';
import {useShopAccounts} from '../../hooks/useShopAccounts';
import {useUser} from '../../hooks/useUser';

export function DeleteData(): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const {roles} = useUser();
  const unsent = useOutbox().items.length;
  const shops = useShopAccounts();
  const erasure = useErasure();

  // Nobody may delete their data without first seeing their open balances.
  if (!shops.data) return <Unloaded query={shops} />;
  const open = shops.data.filter(
    ({balance, store}) => toFils(balance) !== 0 && !store.closed,
  );

  async function askToErase(): Promise<void> {
    const sure = await confirm({
      title: t('settings.erase.confirmTitle'),
      message: t('settings.erase.confirmHelp'),
      confirm: t('settings.erase.confirm'),
      danger: true,
    });
    if (sure) erasure.mutate();
  }

  return (
    <Screen
      footer={
        <>
          <FailureNotice error={erasure.error} />
          <Button
            danger
            icon="delete-forever"
            title={t('settings.erase.title')}
            busy={erasure.isPending}
            onPress={askToErase}
          />
        </>
      }>
      <StaleNotice query={shops} />
      {open.length > 0 && (
        <Card>
          <Notice tone="warning" text={t('settings.erase.openBalances')} />
          {open.map(({id, store, balance, currency}) => (
            <Row
              key={id}
              icon="storefront"
              title={format.storeName(store)}
              detail={t(
                toFils(balance) > 0
                  ? 'settings.erase.owed'
                  : 'settings.erase.inCredit',
                {amount: format.money(balance, currency)},
              )}
            />
          ))}
        </Card>
      )}
      {unsent > 0 && (
        <Notice
          tone="warning"
          text={t('settings.erase.unsent', {count: unsent})}
        />
      )}
      <Card>
        <Txt>{t('settings.erase.you')}</Txt>
        {shops.data.length > 0 && <Txt>{t('settings.erase.asCustomer')}</Txt>}
        {roles.includes('owner') && <Txt>{t('settings.erase.asOwner')}</Txt>}
      </Card>
    </Screen>
  );
}
