import type {ReactNode} from 'react';
import {Screen} from '@/components/Screen';
import {Unloaded} from '@/components/States';
import {useOwnStoreQuery} from '@/hooks/data/useOwnStoreQuery';
import type {BookScreenProps} from '@/navigation/routes';
import {DraftsLoaded} from './DraftsLoaded';
import {PlaceStep} from './setup/PlaceStep';
import {ShopStep} from './setup/ShopStep';
import {TermsStep} from './setup/TermsStep';
import {WaysOut} from './setup/WaysOut';

/** Three steps, each pushed on the last with the answers so far, so that Back works as it does everywhere. */
export function StoreSetup({
  navigation,
  route,
}: BookScreenProps<'StoreSetup'>): ReactNode {
  const store = useOwnStoreQuery();
  const {shop, place} = route.params ?? {};

  function advance(answers: typeof route.params): void {
    // A second tap can land while the next step slides in.
    if (navigation.isFocused()) navigation.push('StoreSetup', answers);
  }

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
        <ShopStep onDone={answer => advance({shop: answer})} />
      ) : !place ? (
        <PlaceStep onDone={answer => advance({shop, place: answer})} />
      ) : (
        <TermsStep shop={shop} place={place} />
      )}
    </DraftsLoaded>
  );
}
