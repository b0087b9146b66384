import {useNavigation} from '@react-navigation/native';
import type {TFunction} from 'i18next';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '@/components/IconButton';
import {Waiting} from '@/components/States';
import {OwnStoreContext} from '@/context/OwnStore';
import {useLiveUpdates} from '@/hooks/data/useLiveUpdates';
import {useOwnStoreQuery} from '@/hooks/data/useOwnStoreQuery';
import {useRole} from '@/hooks/data/useRole';
import {useUserState} from '@/hooks/data/useUser';
import {RoleChoice} from '@/screens/auth/RoleChoice';
import {SignIn} from '@/screens/auth/SignIn';
import {EntryDetail} from '@/screens/entry/EntryDetail';
import {ExportBook} from '@/screens/owner/export/ExportBook';
import {useSettingUp} from '@/screens/owner/store/setup/useStoreCreation';
import {StoreSetup} from '@/screens/owner/store/StoreSetup';
import {DeleteData} from '@/screens/settings/DeleteData';
import {Profile} from '@/screens/settings/Profile';
import {Settings} from '@/screens/settings/Settings';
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

/** What Settings leads to. */
function accountScreens(t: TFunction): ReactNode {
  return (
    <>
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
      <Stack.Screen
        name="ExportBook"
        component={ExportBook}
        options={{title: t('export.title')}}
      />
    </>
  );
}

function SettingsButton(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      onBrand
      icon="settings"
      label={t('common.tabs.settings')}
      onPress={() => navigation.navigate('SetupSettings')}
    />
  );
}

const headerRight = (): ReactNode => <SettingsButton />;

/** Before there are tabs, Settings opens from the header. */
function setupSettings(t: TFunction): ReactNode {
  return (
    <>
      <Stack.Screen
        name="SetupSettings"
        component={Settings}
        options={{title: t('common.tabs.settings')}}
      />
      {accountScreens(t)}
    </>
  );
}

export function SignedIn(): ReactNode {
  const {t} = useTranslation();
  const {settled} = useUserState();
  const role = useRole();
  const store = useOwnStoreQuery(role === 'owner');
  const settingUp = useSettingUp(store.data);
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
          options={{title: t('auth.welcome'), headerRight}}
        />
        {setupSettings(t)}
      </Frame>
    );
  }
  if (role === 'owner' && settingUp) {
    return (
      <Frame key="setup">
        <Stack.Screen
          name="StoreSetup"
          component={StoreSetup}
          options={{title: t('store.setup.title'), headerRight}}
        />
        {setupSettings(t)}
      </Frame>
    );
  }
  return (
    <OwnStoreContext key={role} value={store.data ?? undefined}>
      <Frame>
        {role === 'owner' ? ownerScreens(t) : customerScreens(t)}
        <Stack.Screen
          name="EntryDetail"
          component={EntryDetail}
          options={{title: t('owner.entry.title')}}
        />
        {accountScreens(t)}
      </Frame>
    </OwnStoreContext>
  );
}
