import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon} from '@/components/Icon';
import {Txt} from '@/components/Txt';
import {usePalette} from '@/context/Look';
import {space} from '@/theme/metrics';
import {textScale} from '@/theme/typeface';
import type {Fact} from './shopWords';

const LINE_HEIGHT = 20;

/** A short statement led by an icon. What cannot wait is bold. */
export function FactLine({icon, text, tone}: Fact): ReactNode {
  const palette = usePalette();
  const pressing = tone === 'danger' || tone === 'warning';
  return (
    <View style={styles.line}>
      <View style={[styles.icon, {height: LINE_HEIGHT * textScale()}]}>
        <Icon name={icon} size={16} tone={tone ?? 'neutral'} />
      </View>
      <Txt
        kind={pressing ? 'label' : 'detail'}
        tone={tone}
        style={[styles.text, !tone && {color: palette.text}]}>
        {text}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row', gap: space.sm},
  icon: {justifyContent: 'center'},
  text: {flex: 1},
});
