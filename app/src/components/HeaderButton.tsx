import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {usePalette} from '@/context/Look';
import {space} from '@/theme/metrics';
import {cappedText, isLargeText} from '@/theme/textStyles';
import {Icon, type IconName} from './Icon';
import {Touch} from './Touch';
import {Txt} from './Txt';

interface Props {
  icon: IconName;
  title: string;
  onPress(): void;
}

/** For a tab's blue header. Under large text only its icon fits. */
export function HeaderButton({icon, title, onPress}: Props): ReactNode {
  const color = usePalette().onBrand;
  const {style, ...cap} = cappedText(14);
  return (
    <Touch aria-label={title} style={styles.button} onPress={onPress}>
      <Icon name={icon} color={color} />
      {!isLargeText() && (
        <Txt kind="label" {...cap} style={[style, {color}]}>
          {title}
        </Txt>
      )}
    </Touch>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingEnd: space.lg,
  },
});
