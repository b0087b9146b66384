import type {TFunction} from 'i18next';
import type {ReactNode} from 'react';
import {Pay} from '@/screens/customer/pay/Pay';
import {ShopDetail} from '@/screens/customer/shops/ShopDetail';
import {Stack} from './Stack';
import {CustomerTabs} from './Tabs';

export function customerScreens(t: TFunction): ReactNode {
  return (
    <>
      <Stack.Screen
        name="Customer"
        component={CustomerTabs}
        options={{headerShown: false, title: t('common.tabs.shops')}}
      />
      <Stack.Screen
        name="ShopDetail"
        component={ShopDetail}
        options={{title: t('common.tabs.shops')}}
      />
      <Stack.Screen
        name="Pay"
        component={Pay}
        options={{title: t('pay.title')}}
      />
    </>
  );
}
