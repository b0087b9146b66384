import Clipboard from '@react-native-clipboard/clipboard';
import type {ReadClipboard} from './types';

export const readClipboard: ReadClipboard = () =>
  Clipboard.getString().catch(() => '');
