import type {PublicStore} from '@credit-book/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useToast} from '../../context/Prompts';
import {useFormat} from '../../context/Reader';
import {callPhone, openDirections} from '../../services/device/outsideApps';
import {Button, ButtonRow} from '../Button';

interface Props {
  store: Pick<PublicStore, 'name' | 'altName' | 'phone' | 'lat' | 'lng'>;
}

/** Call and Directions, in the device's own apps. */
export function ShopActions({store}: Props): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const toast = useToast();

  async function call(): Promise<void> {
    if (!(await callPhone(store.phone)))
      toast(t('store.card.cannotCall', {phone: format.phone(store.phone)}));
  }

  async function direct(): Promise<void> {
    if (!(await openDirections(store, format.storeName(store))))
      toast(t('store.card.noMapApp'));
  }

  return (
    <ButtonRow>
      {store.phone ? (
        <Button
          grow
          look="tinted"
          icon="call"
          title={t('store.card.call')}
          onPress={call}
        />
      ) : null}
      <Button
        grow
        look="tinted"
        icon="directions"
        title={t('store.card.directions')}
        onPress={direct}
      />
    </ButtonRow>
  );
}
