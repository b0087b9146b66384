import type {ReactNode} from 'react';
import {Screen} from '../../../components/Screen';
import {Unloaded} from '../../../components/States';
import {useOwnStoreQuery} from '../../../hooks/useOwnStore';
import type {RouteProps} from '../../../navigation/routes';
import {DraftsLoaded} from './DraftsLoaded';
import {PlaceStep} from './setup/PlaceStep';
import {ShopStep} from './setup/ShopStep';
import {TermsStep} from './setup/TermsStep';
import {WaysOut} from './setup/WaysOut';

/** Three steps, each pushed on the last with the answers so far, so that Back works as it does everywhere. */
export function StoreSetup({
  navigation,
  route,
}: RouteProps<'StoreSetup'>): ReactNode {
  const store = useOwnStoreQuery();
  const {shop, place} = route.params ?? {};

  if (store.data === undefined) {
    return (
      <Screen>
        <Unloaded query={store} />
        <WaysOut />
      </Screen>
    );
  }
  return (
    <DraftsLoaded>
      {!shop ? (
        <ShopStep
          onDone={answer => navigation.push('StoreSetup', {shop: answer})}
        />
      ) : !place ? (
        <PlaceStep
          onDone={answer =>
            navigation.push('StoreSetup', {shop, place: answer})
          }
        />
      ) : (
        <TermsStep shop={shop} place={place} />
      )}
    </DraftsLoaded>
  );
}
