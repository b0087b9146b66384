import {DAY_MINUTES} from '@credit-book/core';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, ButtonRow} from '../../../../components/Button';
import {Chip} from '../../../../components/Chips';
import {Dialog} from '../../../../components/Dialog';
import {Txt} from '../../../../components/Txt';
import {useFormat} from '../../../../context/Reader';
import {RADIUS, space} from '../../../../theme/metrics';

const HOURS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];
const QUARTERS = [0, 15, 30, 45];
const NOON = DAY_MINUTES / 2;

interface Props {
  title: string;
  /** Since midnight. */
  minutes: number;
  onPick(minutes: number): void;
  onClose(): void;
}

/** Any quarter of an hour in three taps at most. */
export function TimeDialog({
  title,
  minutes,
  onPick,
  onClose,
}: Props): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const [half, setHalf] = useState(minutes % DAY_MINUTES < NOON ? 0 : NOON);
  const [hour, setHour] = useState(Math.floor(minutes / 60) % 12);
  const [past, setPast] = useState(minutes % 60);
  const picked = half + hour * 60 + past;
  // 12 am and 12 pm are mixed up more than any other times.
  const named = {0: t('store.hours.midnight'), [NOON]: t('store.hours.noon')}[
    picked
  ];

  return (
    <Dialog title={title} onClose={onClose}>
      <Txt kind="figure" tone="accent" align="center" aria-live="polite">
        {named ? `${format.time(picked)} (${named})` : format.time(picked)}
      </Txt>
      <Keys
        label={t('store.hours.hour')}
        keys={HOURS.map(shown => [shown % 12, format.number(shown)])}
        value={hour}
        onChange={setHour}
      />
      <Keys
        label={t('store.hours.minutes')}
        keys={QUARTERS.map(quarter => [
          quarter,
          format.number(String(quarter).padStart(2, '0')),
        ])}
        value={past}
        onChange={setPast}
      />
      <Keys
        label={t('store.hours.half')}
        keys={[
          [0, t('store.hours.am')],
          [NOON, t('store.hours.pm')],
        ]}
        value={half}
        onChange={setHalf}
      />
      <ButtonRow>
        <Button
          grow
          look="tinted"
          title={t('common.cancel')}
          onPress={onClose}
        />
        <Button grow title={t('common.done')} onPress={() => onPick(picked)} />
      </ButtonRow>
    </Dialog>
  );
}

function Keys({
  label,
  keys,
  value,
  onChange,
}: {
  label: string;
  keys: [number, string][];
  value: number;
  onChange(value: number): void;
}): ReactNode {
  return (
    <View style={styles.group}>
      <Txt kind="label" tone="neutral" aria-hidden>
        {label}
      </Txt>
      <View role="radiogroup" aria-label={label} style={styles.keys}>
        {keys.map(([own, text]) => (
          <Chip
            key={own}
            role="radio"
            aria-checked={own === value}
            chosen={own === value}
            label={text}
            style={styles.key}
            onPress={() => onChange(own)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: {gap: space.xs},
  keys: {flexDirection: 'row', flexWrap: 'wrap', gap: space.xs},
  key: {
    flexGrow: 1,
    flexBasis: '22%',
    paddingHorizontal: 0,
    borderRadius: RADIUS,
  },
});
