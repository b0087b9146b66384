import {regionAfterMove, type PickedSpot} from '@credit-book/core';
import {useState, type ReactNode} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {PinPicker} from '../../../components/map';
import {useReader} from '../../../context/Reader';
import {locationForm} from '../../../hooks/store/storeForms';
import {useStoreSection} from '../../../hooks/store/useStoreSection';
import {useOwnStore} from '../../../hooks/useOwnStore';
import {AddressField} from './fields/AddressField';
import {ListField} from './fields/ListField';
import {currencyOptions, zoneOptions} from './fields/options';
import {PinSummary} from './fields/PinSummary';
import {SectionScreen} from './SectionScreen';

export function StoreLocation(): ReactNode {
  const {t} = useTranslation();
  const device = useReader();
  const store = useOwnStore();
  const [picking, setPicking] = useState(false);
  const section = useStoreSection({
    name: 'location',
    schema: locationForm,
    typedFrom: ({lat, lng, area, addressText, timeZone, currency}) => ({
      pin: {lat, lng, area},
      addressText,
      timeZone,
      currency,
    }),
    changeFrom: ({pin, ...rest}) => ({...pin, ...rest}),
  });
  const {control, setValue} = section.form;
  const [pin, timeZone, currency] = useWatch({
    control,
    name: ['pin', 'timeZone', 'currency'],
  });
  const rezoned = timeZone !== store.timeZone;

  function move(spot: PickedSpot): void {
    const region = regionAfterMove(store, spot);
    setPicking(false);
    setValue('pin', {lat: spot.lat, lng: spot.lng, area: spot.area});
    setValue('timeZone', region.timeZone);
    setValue('currency', region.currency);
  }

  return (
    <SectionScreen section={section}>
      <Card>
        <PinSummary pin={pin} onMove={() => setPicking(true)} />
        {(rezoned || currency !== store.currency) && (
          <ListField
            icon="payments"
            label={t('store.part.currency')}
            options={currencyOptions(t)}
            value={currency}
            onChange={chosen => setValue('currency', chosen)}
            locked={store.currencyLocked && currency === store.currency}
            help={t(
              store.currencyLocked
                ? 'store.terms.locked'
                : 'store.location.checkCurrency',
            )}
          />
        )}
        <AddressField control={control} area={pin.area} />
        <ListField
          icon="public"
          label={t('store.part.timeZone')}
          options={zoneOptions(t, [store.timeZone, timeZone, device.timeZone])}
          value={timeZone}
          onChange={chosen => setValue('timeZone', chosen)}
          help={t(
            rezoned ? 'store.location.zoneChanges' : 'store.location.zoneHelp',
          )}
        />
      </Card>
      <PinPicker
        visible={picking}
        initial={pin}
        saved={store}
        onCancel={() => setPicking(false)}
        onConfirm={move}
      />
    </SectionScreen>
  );
}
