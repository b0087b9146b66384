import {HeaderHeightContext} from '@react-navigation/elements';
import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext, type PropsWithChildren, type ReactNode} from 'react';
import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {usePalette} from '@/context/Look';
import {space} from '@/theme/metrics';

interface Props extends PropsWithChildren {
  /** Stays in view above the keyboard and the home bar: the screen's main buttons. */
  footer?: ReactNode;
  /** False when the child is a list or a map, which fills the screen and scrolls by itself. */
  scroll?: boolean;
}

export function Screen({footer, scroll = true, children}: Props): ReactNode {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const headerHeight = useContext(HeaderHeightContext);
  const aboveTabs = useContext(BottomTabBarHeightContext) !== undefined;
  return (
    <View
      style={[
        styles.fill,
        {backgroundColor: footer ? palette.card : palette.ground},
        !aboveTabs && {paddingBottom: insets.bottom},
      ]}>
      <KeyboardAvoidingView
        style={styles.fill}
        behavior="padding"
        keyboardVerticalOffset={headerHeight}>
        <View style={[styles.fill, {backgroundColor: palette.ground}]}>
          {scroll ? (
            <ScrollView
              contentContainerStyle={styles.content}
              keyboardShouldPersistTaps="handled">
              {children}
            </ScrollView>
          ) : (
            children
          )}
        </View>
        {footer ? (
          <View style={[styles.footer, {borderColor: palette.line}]}>
            {footer}
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  content: {flexGrow: 1, gap: space.md, padding: space.md},
  footer: {
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
