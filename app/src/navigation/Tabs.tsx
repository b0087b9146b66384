import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Icon, type IconName} from '@/components/Icon';
import {Txt} from '@/components/Txt';
import {usePalette} from '@/context/Look';
import {NearbyShops} from '@/screens/customer/nearby/NearbyShops';
import {MyQr} from '@/screens/customer/qr/MyQr';
import {MyShops} from '@/screens/customer/shops/MyShops';
import {Customers} from '@/screens/owner/customers/Customers';
import {useHalfMadeResumed} from '@/screens/owner/entry/halfMade';
import {History} from '@/screens/owner/history/History';
import {StoreProfile} from '@/screens/owner/store/StoreProfile';
import {Settings} from '@/screens/settings/Settings';
import {cappedText} from '@/theme/textStyles';
import {blueHeader} from './header';
import type {CustomerTabRoutes, OwnerTabRoutes} from './routes';

const Tab = createBottomTabNavigator<OwnerTabRoutes & CustomerTabRoutes>();
const BAR_HEIGHT = 58;

function tab(title: string, icon: IconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({focused}) => (
      <Icon name={icon} size={24} tone={focused ? 'accent' : 'neutral'} />
    ),
    tabBarLabel: ({focused}) => (
      <Txt
        kind={focused ? 'tag' : 'detail'}
        tone={focused ? 'accent' : 'neutral'}
        numberOfLines={1}
        {...cappedText(12)}>
        {title}
      </Txt>
    ),
  };
}

function useBarLook(): BottomTabNavigationOptions {
  const palette = usePalette();
  const {bottom} = useSafeAreaInsets();
  return {
    ...blueHeader(palette),
    tabBarLabelPosition: 'below-icon',
    tabBarHideOnKeyboard: true,
    tabBarStyle: {height: BAR_HEIGHT + bottom},
  };
}

export function OwnerTabs(): ReactNode {
  const {t} = useTranslation();
  useHalfMadeResumed();
  return (
    <Tab.Navigator screenOptions={useBarLook()}>
      <Tab.Screen
        name="Customers"
        component={Customers}
        options={tab(t('common.tabs.customers'), 'people')}
      />
      <Tab.Screen
        name="History"
        component={History}
        options={tab(t('common.tabs.history'), 'history')}
      />
      <Tab.Screen
        name="Store"
        component={StoreProfile}
        options={tab(t('common.tabs.store'), 'storefront')}
      />
      <Tab.Screen
        name="Settings"
        component={Settings}
        options={tab(t('common.tabs.settings'), 'settings')}
      />
    </Tab.Navigator>
  );
}

export function CustomerTabs(): ReactNode {
  const {t} = useTranslation();
  return (
    <Tab.Navigator screenOptions={useBarLook()}>
      <Tab.Screen
        name="MyShops"
        component={MyShops}
        options={tab(t('common.tabs.shops'), 'storefront')}
      />
      <Tab.Screen
        name="Nearby"
        component={NearbyShops}
        options={tab(t('common.tabs.nearby'), 'near-me')}
      />
      <Tab.Screen
        name="MyQr"
        component={MyQr}
        options={tab(t('common.tabs.myQr'), 'qr-code-2')}
      />
      <Tab.Screen
        name="Settings"
        component={Settings}
        options={tab(t('common.tabs.settings'), 'settings')}
      />
    </Tab.Navigator>
  );
}
