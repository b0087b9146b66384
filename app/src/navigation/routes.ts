import type {EntryType} from '@credit-book/core';
import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

export type OwnerTabRoutes = {
  Customers: undefined;
  History: undefined;
  Store: undefined;
  Settings: undefined;
};

export type CustomerTabRoutes = {
  MyShops: undefined;
  Nearby: undefined;
  MyQr: undefined;
  Settings: undefined;
};

export type BookRoutes = {
  SignIn: undefined;
  RoleChoice: undefined;
  StoreSetup: undefined;

  Owner: NavigatorScreenParams<OwnerTabRoutes> | undefined;
  Ledger: {accountId: string};
  RecordEntry: {accountId: string; type: EntryType};

  Customer: NavigatorScreenParams<CustomerTabRoutes> | undefined;
  ShopDetail: {accountId: string};
  Pay: {accountId: string};

  Profile: undefined;
  DeleteData: undefined;
};

export type RouteProps<Name extends keyof BookRoutes> = NativeStackScreenProps<
  BookRoutes,
  Name
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends BookRoutes {}
  }
}
