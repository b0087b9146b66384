import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {usePalette} from '@/context/Look';
import {Icon, type IconName} from './Icon';
import {Touch, type TouchProps} from './Touch';

interface Props extends Omit<TouchProps, 'children'> {
  icon: IconName;
  label: string;
  /** For the blue header. */
  onBrand?: boolean;
}

export function IconButton({
  icon,
  label,
  onBrand,
  style,
  ...touch
}: Props): ReactNode {
  const palette = usePalette();
  return (
    <Touch aria-label={label} {...touch} style={[styles.centred, style]}>
      <Icon
        name={icon}
        size={24}
        color={onBrand ? palette.onBrand : undefined}
      />
    </Touch>
  );
}

const styles = StyleSheet.create({centred: {alignItems: 'center'}});
