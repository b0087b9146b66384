import type {ShopAccount} from '@credit-book/core';
import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {FailureNotice} from '../../../components/Notice';
import {Row} from '../../../components/Row';
import {useLeaveShop} from '../../../hooks/useLeaveShop';

export function LeaveShop({account}: {account: ShopAccount}): ReactNode {
  const navigation = useNavigation();
  const {title, ask, isPending, error} = useLeaveShop(account, () => {
    if (navigation.isFocused()) navigation.goBack();
  });
  return (
    <>
      <Row
        icon="link-off"
        title={title}
        aria-label={title}
        disabled={isPending}
        onPress={ask}
      />
      <FailureNotice error={error} />
    </>
  );
}
