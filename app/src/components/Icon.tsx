import {
  MaterialIcons,
  type MaterialIconsIconName,
} from '@react-native-vector-icons/material-icons/static';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useLocalisation} from '@/context/Localisation';
import {usePalette} from '@/context/Look';
import type {Tone} from '@/theme/palette';

export type IconName = MaterialIconsIconName;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** In place of a tone, on a filled ground. */
  color?: string;
}

const POINTS_ALONG_THE_LINE =
  /^(arrow-(back|forward)|chevron-|send$|logout$|login$|undo$|notes$|list$|sort$|toggle-)/;

/** Decoration only: whatever holds it says what it means. */
export function Icon({
  name,
  size = 22,
  tone = 'accent',
  color,
}: Props): ReactNode {
  const palette = usePalette();
  const {rtl} = useLocalisation();
  return (
    <MaterialIcons
      aria-hidden
      name={name}
      size={size}
      color={color ?? palette.ink[tone]}
      style={rtl && POINTS_ALONG_THE_LINE.test(name) && styles.mirrored}
    />
  );
}

const styles = StyleSheet.create({mirrored: {transform: [{scaleX: -1}]}});
