import type {TFunction} from 'i18next';
import type {ReactNode} from 'react';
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
    </>
  );
}
