import type {ShopAccount} from '@credit-book/core';
import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FailureNotice} from '../../../components/Notice';
import {Row} from '../../../components/Row';
import {useConfirm, useToast} from '../../../context/Prompts';
import {useFormat} from '../../../context/Reader';
import {useLeaveShop} from '../../../hooks/useLeaveShop';

export function LeaveShop({
  account: {id, store},
}: {
  account: ShopAccount;
}): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const toast = useToast();
  const leave = useLeaveShop(id, () => {
    if (navigation.isFocused()) navigation.goBack();
    toast(t('shops.unlink.done'));
  });

  async function ask(): Promise<void> {
    const sure = await confirm({
      title: t('shops.unlink.title', {shop: format.storeName(store)}),
      message: t(
        store.closed ? 'shops.unlink.closedMessage' : 'shops.unlink.message',
      ),
      confirm: t('shops.unlink.confirm'),
      danger: true,
    });
    if (sure) leave.mutate();
  }

  const title = t(
    store.closed ? 'shops.unlink.closedAction' : 'shops.unlink.action',
  );
  return (
    <>
      <Row
        icon="link-off"
        title={title}
        aria-label={title}
        disabled={leave.isPending}
        onPress={ask}
      />
      <FailureNotice error={leave.error} />
    </>
  );
}
