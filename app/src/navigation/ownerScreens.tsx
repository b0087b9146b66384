import type {TFunction} from 'i18next';
import type {ReactNode} from 'react';
import {PickContacts} from '@/screens/owner/contacts/PickContacts';
import {AddCustomer} from '@/screens/owner/customers/AddCustomer';
import {CorrectEntry} from '@/screens/owner/entry/CorrectEntry';
import {EditEntry} from '@/screens/owner/entry/EditEntry';
import {FixEntry} from '@/screens/owner/entry/FixEntry';
import {RecordEntry} from '@/screens/owner/entry/RecordEntry';
import {ImportCustomers} from '@/screens/owner/importing/ImportCustomers';
import {CustomerSettings} from '@/screens/owner/ledger/CustomerSettings';
import {Ledger} from '@/screens/owner/ledger/Ledger';
import {LinkCustomer} from '@/screens/owner/ledger/LinkCustomer';
import {UnsentEntries} from '@/screens/owner/outbox/UnsentEntries';
import {Questions} from '@/screens/owner/questions/Questions';
import {Stack} from './Stack';
import {storeScreens} from './storeScreens';
import {OwnerTabs} from './Tabs';

export function ownerScreens(t: TFunction): ReactNode {
  return (
    <>
      <Stack.Screen
        name="Owner"
        component={OwnerTabs}
        options={{headerShown: false, title: t('common.tabs.customers')}}
      />
      <Stack.Screen
        name="AddCustomer"
        component={AddCustomer}
        options={{title: t('owner.customers.add')}}
      />
      <Stack.Screen
        name="ImportCustomers"
        component={ImportCustomers}
        options={{title: t('owner.import.title')}}
      />
      <Stack.Screen name="Ledger" component={Ledger} options={{title: ''}} />
      <Stack.Screen
        name="CustomerSettings"
        component={CustomerSettings}
        options={{title: t('owner.terms.title')}}
      />
      <Stack.Screen
        name="LinkCustomer"
        component={LinkCustomer}
        options={{title: t('owner.terms.link')}}
      />
      <Stack.Screen
        name="RecordEntry"
        component={RecordEntry}
        options={{title: ''}}
      />
      <Stack.Screen
        name="EditEntry"
        component={EditEntry}
        options={{title: ''}}
      />
      <Stack.Screen
        name="CorrectEntry"
        component={CorrectEntry}
        options={{title: ''}}
      />
      <Stack.Screen
        name="Outbox"
        component={UnsentEntries}
        options={{title: t('owner.outbox.title')}}
      />
      <Stack.Screen
        name="FixEntry"
        component={FixEntry}
        options={{title: ''}}
      />
      <Stack.Screen
        name="Questions"
        component={Questions}
        options={{title: t('entry.queue.title')}}
      />
      <Stack.Screen
        name="PickContacts"
        component={PickContacts}
        options={{title: t('contacts.title')}}
      />
      {storeScreens(t)}
    </>
  );
}
