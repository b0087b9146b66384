import Overlay from '@rneui/themed/dist/Overlay';
import type {PropsWithChildren, ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {space} from '@/theme/metrics';
import {Txt} from './Txt';

interface Props extends PropsWithChildren {
  title: string;
  onClose(): void;
  /** These two come from `useDismissal`. */
  hidden?: boolean;
  onHidden?(): void;
}

/** Open for as long as it is rendered. */
export function Dialog({
  title,
  onClose,
  hidden,
  onHidden,
  children,
}: Props): ReactNode {
  const {top, bottom} = useSafeAreaInsets();
  return (
    <Overlay
      isVisible={!hidden}
      onDismiss={onHidden}
      overlayStyle={[styles.box, {marginTop: top, marginBottom: bottom}]}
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

const styles = StyleSheet.create({
  box: {flexShrink: 1},
  content: {gap: space.md, padding: space.lg},
});
