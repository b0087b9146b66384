import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {Icon} from '../../../components/Icon';
import {Touch} from '../../../components/Touch';
import {Txt} from '../../../components/Txt';
import {usePalette} from '../../../context/Look';
import {space} from '../../../theme/metrics';
import {cappedText, isLargeText} from '../../../theme/textStyles';

const SHORTCUTS = [
  {screen: 'MyQr', icon: 'qr-code-2', title: 'common.tabs.myQr'},
  {screen: 'Nearby', icon: 'near-me', title: 'common.tabs.nearby'},
] as const;

/** My QR and Nearby in the header, where they stay however far the list scrolls. */
export function HeaderShortcuts(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const color = usePalette().onBrand;
  const {style, ...cap} = cappedText(14);
  return (
    <View style={styles.bar}>
      {SHORTCUTS.map(({screen, icon, title}) => (
        <Touch
          key={screen}
          aria-label={t(title)}
          style={styles.shortcut}
          onPress={() => navigation.navigate('Customer', {screen})}>
          <Icon name={icon} color={color} />
          {!isLargeText() && (
            <Txt kind="label" {...cap} style={[style, {color}]}>
              {t(title)}
            </Txt>
          )}
        </Touch>
      ))}
    </View>
  );
}

/** The same two as the main actions of an empty list. */
export function StartButtons(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.stack}>
      {SHORTCUTS.map(({screen, icon, title}, index) => (
        <Button
          key={screen}
          icon={icon}
          title={t(title)}
          look={index === 0 ? 'filled' : 'tinted'}
          onPress={() => navigation.navigate('Customer', {screen})}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', paddingEnd: space.sm},
  shortcut: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
  },
  stack: {alignSelf: 'stretch', gap: space.sm, paddingTop: space.sm},
});
