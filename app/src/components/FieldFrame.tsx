import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {space} from '@/theme/metrics';
import {Txt} from './Txt';

export interface FieldWords {
  label: string;
  /** For a field that explains itself, such as a search box. */
  hideLabel?: boolean;
  help?: string;
  error?: string;
}

interface Props extends FieldWords, PropsWithChildren {
  noteId?: string;
  style?: StyleProp<ViewStyle>;
}

/** The label above a control, and its error or help below. The control names itself to a screen reader. */
export function FieldFrame({
  label,
  hideLabel,
  help,
  error,
  noteId,
  style,
  children,
}: Props): ReactNode {
  const note = error ?? help;
  return (
    <View style={[styles.frame, style]}>
      {!hideLabel && (
        <Txt kind="label" tone="neutral" aria-hidden>
          {label}
        </Txt>
      )}
      {children}
      {note ? (
        <Txt
          id={noteId}
          kind="detail"
          tone={error ? 'danger' : undefined}
          role={error ? 'alert' : undefined}>
          {note}
        </Txt>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({frame: {gap: space.xs}});
