import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '@/components/Notice';
import {Touch} from '@/components/Touch';
import {Txt} from '@/components/Txt';
import {useOutbox} from '@/context/Outbox';
import {isPending} from '@/services/outbox/contents';

/** What unsent entries do to the figures on screen: one account's, or everyone's. */
export function UnsentNotice({accountId}: {accountId?: string}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {items, unreadable} = useOutbox();
  if (unreadable)
    return <Notice tone="danger" text={t('owner.outbox.unreadable')} />;

  const own = items.filter(
    item => !accountId || item.payload.accountId === accountId,
  );
  if (own.length === 0) return null;
  const waiting = own.filter(isPending).length;
  const parked = own.length - waiting;
  const tone = parked > 0 ? 'danger' : 'warning';
  const text = [
    waiting > 0 && t('owner.outbox.waiting', {count: waiting}),
    parked > 0 && t('owner.outbox.parked', {count: parked}),
  ]
    .filter(Boolean)
    .join('\n');
  return (
    <Touch onPress={() => navigation.navigate('Outbox')}>
      <Notice
        tone={tone}
        icon={parked > 0 ? undefined : 'schedule'}
        text={text}>
        <Txt kind="label" tone={tone} align="end">
          {t('owner.outbox.open')}
        </Txt>
      </Notice>
    </Touch>
  );
}
