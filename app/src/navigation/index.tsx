import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useLiveUpdates} from '../hooks/useLiveUpdates';
import {useOwnStoreQuery} from '../hooks/useOwnStore';
import {useRole} from '../hooks/useRole';
import {useUserState} from '../hooks/useUser';
import {EntryDetail} from '../components/ledger/EntryDetail';
import {Waiting} from '../components/States';
import {RoleChoice} from '../screens/auth/RoleChoice';
import {SignIn} from '../screens/auth/SignIn';
import {StoreSetup} from '../screens/owner/store/StoreSetup';
import {DeleteData} from '../screens/settings/DeleteData';
import {Profile} from '../screens/settings/Profile';
import {customerScreens} from './customerScreens';
import {Frame} from './Frame';
import {ownerScreens} from './ownerScreens';
import {Stack} from './Stack';

export function SignedOut(): ReactNode {
  const {t} = useTranslation();
  return (
    <Frame>
      <Stack.Screen
        name="SignIn"
        component={SignIn}
        options={{title: t('auth.title')}}
      />
    </Frame>
  );
}

export function SignedIn(): ReactNode {
  const {t} = useTranslation();
  const {settled} = useUserState();
  const role = useRole();
  const store = useOwnStoreQuery(role === 'owner');
  useLiveUpdates();

  if (
    !settled ||
    (role === 'owner' && store.data === undefined && !store.isFetched)
  )
    return <Waiting />;
  if (!role) {
    return (
      <Frame key="welcome">
        <Stack.Screen
          name="RoleChoice"
          component={RoleChoice}
          options={{title: t('auth.welcome')}}
        />
      </Frame>
    );
  }
  if (role === 'owner' && !store.data) {
    return (
      <Frame key="setup">
        <Stack.Screen
          name="StoreSetup"
          component={StoreSetup}
          options={{title: t('store.setup.title')}}
        />
      </Frame>
    );
  }
  return (
    <Frame key={role}>
      {role === 'owner' ? ownerScreens(t) : customerScreens(t)}
      <Stack.Screen
        name="EntryDetail"
        component={EntryDetail}
        options={{title: t('owner.entry.title')}}
      />
      <Stack.Screen
        name="Profile"
        component={Profile}
        options={{title: t('settings.editProfile')}}
      />
      <Stack.Screen
        name="DeleteData"
        component={DeleteData}
        options={{title: t('settings.erase.title')}}
      />
    </Frame>
  );
}
