import type {StyleProp, ViewStyle} from 'react-native';

export interface CardFormProps {
  url: string;
  /** Names the form for screen readers. */
  title: string;
  /** The form could not be shown. It says nothing of the payment itself. */
  onError(): void;
  style?: StyleProp<ViewStyle>;
}
