import type {TFunction} from 'i18next';
import type {ReactNode} from 'react';
import {Stack} from './Stack';
import {OwnerTabs} from './Tabs';

export function ownerScreens(t: TFunction): ReactNode {
  return (
    <>
      <Stack.Screen
        name="Owner"
        component={OwnerTabs}
        options={{headerShown: false, title: t('common.tabs.customers')}}
      />
    </>
  );
}
