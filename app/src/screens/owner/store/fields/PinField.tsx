import type {PickedSpot, Point} from '@credit-book/core';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../../components/Button';
import {Icon} from '../../../../components/Icon';
import {PinPicker, PinPreview} from '../../../../components/map';
import {Row} from '../../../../components/Row';
import {Touch} from '../../../../components/Touch';
import {Txt} from '../../../../components/Txt';
import {usePalette} from '../../../../context/Look';
import type {Pin} from '../../../../hooks/store/storeForms';
import {RADIUS, space} from '../../../../theme/metrics';
import {usePinText} from '../partText';

interface Props {
  pin: Pin | null;
  saved: Point | null;
  missing?: boolean;
  onChange(spot: PickedSpot): void;
}

export function PinField({pin, saved, missing, onChange}: Props): ReactNode {
  const {t} = useTranslation();
  const palette = usePalette();
  const pinText = usePinText();
  const [picking, setPicking] = useState(false);
  const pick = (): void => setPicking(true);
  const tone = missing ? 'danger' : 'accent';
  return (
    <>
      {pin ? (
        <>
          <Touch aria-hidden tabIndex={-1} onPress={pick}>
            <View style={styles.still}>
              <PinPreview point={pin} label={t('store.part.pin')} />
            </View>
          </Touch>
          <Row icon="place" title={pinText(pin)} />
          <Button
            look="tinted"
            icon="edit-location-alt"
            title={t('store.location.move')}
            onPress={pick}
          />
        </>
      ) : (
        <Touch
          aria-label={t('store.location.place')}
          onPress={pick}
          style={[
            styles.empty,
            {
              borderColor: palette.ink[tone],
              backgroundColor: palette.wash.accent,
            },
          ]}>
          <Icon name="add-location-alt" size={40} />
          <Txt kind="title" tone="accent" align="center">
            {t('store.location.place')}
          </Txt>
          <Txt kind="detail" align="center">
            {t('store.location.ways')}
          </Txt>
        </Touch>
      )}
      {missing && (
        <Txt kind="detail" tone="danger" role="alert">
          {t('store.location.needed')}
        </Txt>
      )}
      <PinPicker
        visible={picking}
        initial={pin}
        saved={saved}
        onCancel={() => setPicking(false)}
        onConfirm={spot => {
          setPicking(false);
          onChange(spot);
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  still: {pointerEvents: 'none'},
  empty: {
    alignItems: 'center',
    gap: space.xs,
    padding: space.lg,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: RADIUS,
  },
});
