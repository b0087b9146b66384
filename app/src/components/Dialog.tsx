import Overlay from '@rneui/themed/dist/Overlay';
import type {PropsWithChildren, ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {space} from '../theme/metrics';
import {Txt} from './Txt';

interface Props extends PropsWithChildren {
  title: string;
  onClose(): void;
}

/** Open for as long as it is rendered. */
export function Dialog({title, onClose, children}: Props): ReactNode {
  return (
    <Overlay
      isVisible
      aria-label={title}
      onBackdropPress={onClose}
      pressableProps={{'aria-hidden': true, tabIndex: -1}}
      statusBarTranslucent
      navigationBarTranslucent>
      <ScrollView
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled">
        <Txt kind="heading" role="heading">
          {title}
        </Txt>
        {children}
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({content: {gap: space.md, padding: space.lg}});
