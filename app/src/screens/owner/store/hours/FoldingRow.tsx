import type {Shifts} from '@credit-book/core';
import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon} from '@/components/Icon';
import {useHoursWords} from '@/components/shop';
import {Touch} from '@/components/Touch';
import {Txt} from '@/components/Txt';
import {usePalette} from '@/context/Look';
import {space} from '@/theme/metrics';
import {isLargeText} from '@/theme/textStyles';

interface Props extends PropsWithChildren {
  title: string;
  detail?: string;
  shifts: Shifts;
  /** A faulty line stays open until it is put right. */
  faulty: boolean;
  open: boolean;
  onToggle(): void;
}

/** A line of the timetable, which opens into its editor. */
export function FoldingRow({
  title,
  detail,
  shifts,
  faulty,
  open,
  onToggle,
  children,
}: Props): ReactNode {
  const palette = usePalette();
  const times = useHoursWords().shifts(shifts);
  const stacked = isLargeText();
  const shown = open || faulty;
  return (
    <View
      role="group"
      aria-label={title}
      style={[styles.row, {borderColor: palette.line}]}>
      <Touch aria-expanded={shown} style={styles.head} onPress={onToggle}>
        <View style={[styles.words, !stacked && styles.sideBySide]}>
          <View style={!stacked && styles.words}>
            <Txt kind="title" tone={shown ? 'accent' : undefined}>
              {title}
            </Txt>
            {detail ? <Txt kind="detail">{detail}</Txt> : null}
          </View>
          <Txt
            tone={shifts.length === 0 ? 'neutral' : undefined}
            align={stacked ? 'start' : 'end'}>
            {times}
          </Txt>
        </View>
        <Icon name={shown ? 'expand-less' : 'expand-more'} tone="neutral" />
      </Touch>
      {shown && <View style={styles.body}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {borderTopWidth: StyleSheet.hairlineWidth},
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.sm,
  },
  words: {flex: 1},
  sideBySide: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
  body: {gap: space.md, paddingBottom: space.md},
});
