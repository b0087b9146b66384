import {
  distanceMetres,
  type StoreDetails,
  type StorePart,
} from '@credit-book/core';
import {useState, type PropsWithChildren, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Dialog} from '../../../components/Dialog';
import {DialogButtons} from '../../../components/DialogButtons';
import {Icon} from '../../../components/Icon';
import {PinPreview} from '../../../components/map';
import {HoursTable, ShopLogo} from '../../../components/shop';
import {Touch} from '../../../components/Touch';
import {Txt} from '../../../components/Txt';
import {usePalette} from '../../../context/Look';
import {useFormat} from '../../../context/Reader';
import type {OpenClash} from '../../../hooks/store/useStoreSave';
import {RADIUS, space} from '../../../theme/metrics';
import {usePartText} from './partText';

/** Both versions of each part that two devices changed, for the owner to choose between. */
export function ClashDialog({clash}: {clash: OpenClash}): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const {mine, theirs, parts, answer} = clash;
  const [yielded, setYielded] = useState<StorePart[]>([]);
  const without = (part: StorePart): StorePart[] =>
    yielded.filter(other => other !== part);

  return (
    <Dialog title={t('store.clash.title')} onClose={() => answer(null)}>
      <Txt kind="detail">{t('store.clash.help')}</Txt>
      {parts.map(part => (
        <View
          key={part}
          role="radiogroup"
          aria-label={t(`store.part.${part}`)}
          style={styles.part}>
          <Txt kind="title">{t(`store.part.${part}`)}</Txt>
          {part === 'pin' && (
            <Txt kind="detail">
              {t('store.clash.apart', {
                distance: format.distance(distanceMetres(mine, theirs)),
              })}
            </Txt>
          )}
          <Version
            label={t('store.clash.mine')}
            chosen={!yielded.includes(part)}
            onPress={() => setYielded(without(part))}>
            <PartValue part={part} store={mine} />
          </Version>
          <Version
            label={t('store.clash.theirs')}
            chosen={yielded.includes(part)}
            onPress={() => setYielded([...without(part), part])}>
            <PartValue part={part} store={theirs} />
          </Version>
        </View>
      ))}
      <DialogButtons
        onCancel={() => answer(null)}
        title={t('store.clash.keep')}
        onPress={() => answer(yielded)}
      />
    </Dialog>
  );
}

function Version({
  label,
  chosen,
  onPress,
  children,
}: PropsWithChildren<{
  label: string;
  chosen: boolean;
  onPress(): void;
}>): ReactNode {
  const palette = usePalette();
  const tone = chosen ? 'accent' : 'neutral';
  const look = chosen
    ? {borderColor: palette.ink.accent, backgroundColor: palette.wash.accent}
    : {borderColor: palette.line};
  return (
    <Touch
      role="radio"
      aria-checked={chosen}
      onPress={onPress}
      style={[styles.version, look]}>
      <View style={styles.head}>
        <Icon
          name={chosen ? 'radio-button-checked' : 'radio-button-unchecked'}
          size={20}
          tone={tone}
        />
        <Txt kind="label" tone={tone} style={styles.label}>
          {label}
        </Txt>
      </View>
      {children}
    </Touch>
  );
}

function PartValue({
  part,
  store,
}: {
  part: StorePart;
  store: StoreDetails;
}): ReactNode {
  const text = usePartText(store)[part];
  if (part === 'logo' && store.logoKey)
    return <ShopLogo store={store} size={64} />;
  if (part === 'hours' && store.hours) return <HoursTable store={store} />;
  return (
    <>
      {part === 'pin' && <PinPreview point={store} label={text} />}
      <Txt>{text}</Txt>
    </>
  );
}

const styles = StyleSheet.create({
  part: {gap: space.sm},
  version: {
    gap: space.xs,
    padding: space.md,
    borderWidth: 1,
    borderRadius: RADIUS,
  },
  head: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
  label: {flex: 1},
});
