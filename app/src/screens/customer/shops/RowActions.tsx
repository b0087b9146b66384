import {showsPay, type ShopAccount} from '@credit-book/core';
import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon, type IconName} from '../../../components/Icon';
import {Touch} from '../../../components/Touch';
import {Txt} from '../../../components/Txt';
import {usePalette} from '../../../context/Look';
import {useFormat} from '../../../context/Reader';
import {useShopContact} from '../../../hooks/useShopContact';
import {PILL, space} from '../../../theme/metrics';
import {isLargeText} from '../../../theme/textStyles';

/** Each names its shop to a screen reader, since every row has the same three. */
export function RowActions({account}: {account: ShopAccount}): ReactNode {
  const {t} = useTranslation();
  const palette = usePalette();
  const navigation = useNavigation();
  const shop = useFormat().storeName(account.store);
  const {call, direct} = useShopContact(account.store);

  function action(
    title: string,
    icon: IconName,
    onPress: () => void,
    filled = false,
  ): ReactNode {
    const color = filled ? palette.onBrand : palette.ink.accent;
    return (
      <Touch
        aria-label={t('shops.row.actionAt', {action: title, shop})}
        style={filled && (isLargeText() ? styles.ownLine : styles.last)}
        onPress={onPress}>
        <View
          style={[
            styles.face,
            filled && [styles.filled, {backgroundColor: palette.brand}],
          ]}>
          <Icon name={icon} size={18} color={color} />
          <Txt kind="label" style={{color}}>
            {title}
          </Txt>
        </View>
      </Touch>
    );
  }

  return (
    <View style={[styles.bar, {borderColor: palette.line}]}>
      {account.store.phone ? action(t('store.card.call'), 'call', call) : null}
      {action(t('store.card.directions'), 'directions', direct)}
      {showsPay(account) &&
        action(
          t('shops.row.pay'),
          'credit-card',
          () => navigation.navigate('Pay', {accountId: account.id}),
          true,
        )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.sm,
    paddingVertical: 6,
  },
  filled: {paddingHorizontal: space.lg, borderRadius: PILL},
  ownLine: {width: '100%', padding: space.sm},
  last: {marginStart: 'auto', marginEnd: space.sm},
});
