import type {TFunction} from 'i18next';
import type {ReactNode} from 'react';
import {DraftsLoaded} from '@/screens/owner/store/DraftsLoaded';
import {StoreAbout} from '@/screens/owner/store/StoreAbout';
import {StoreHours} from '@/screens/owner/store/StoreHours';
import {StoreLocation} from '@/screens/owner/store/StoreLocation';
import {StoreLogo} from '@/screens/owner/store/StoreLogo';
import {StorePayments} from '@/screens/owner/store/StorePayments';
import {StorePreview} from '@/screens/owner/store/StorePreview';
import {StoreTerms} from '@/screens/owner/store/StoreTerms';
import {Stack} from './Stack';

const afterDrafts = ({children}: {children: ReactNode}) => (
  <DraftsLoaded>{children}</DraftsLoaded>
);

/** What opens from the Store tab. */
export function storeScreens(t: TFunction): ReactNode {
  return (
    <Stack.Group screenLayout={afterDrafts}>
      <Stack.Screen
        name="StoreAbout"
        component={StoreAbout}
        options={{title: t('store.section.about')}}
      />
      <Stack.Screen
        name="StoreLogo"
        component={StoreLogo}
        options={{title: t('store.section.logo')}}
      />
      <Stack.Screen
        name="StoreLocation"
        component={StoreLocation}
        options={{title: t('store.section.location')}}
      />
      <Stack.Screen
        name="StoreHours"
        component={StoreHours}
        options={{title: t('store.section.hours')}}
      />
      <Stack.Screen
        name="StoreTerms"
        component={StoreTerms}
        options={{title: t('store.section.terms')}}
      />
      <Stack.Screen
        name="StorePayments"
        component={StorePayments}
        options={{title: t('store.section.payments')}}
      />
      <Stack.Screen
        name="StorePreview"
        component={StorePreview}
        options={{title: t('store.preview.title')}}
      />
    </Stack.Group>
  );
}
