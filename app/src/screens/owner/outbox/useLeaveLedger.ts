import {CommonActions, useNavigation} from '@react-navigation/native';

/** Takes the screens of a customer who is no more out from under this one. */
export function useLeaveLedger(): (accountId: string) => void {
  const navigation = useNavigation();
  return accountId =>
    navigation.dispatch(state => {
      const routes = state.routes.filter(
        ({params = {}}) =>
          !('accountId' in params && params.accountId === accountId),
      );
      return CommonActions.reset({...state, routes, index: routes.length - 1});
    });
}
