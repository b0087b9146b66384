import Share from 'react-native-share';
import type {ShareText} from './types';

export const shareText: ShareText = message =>
  Share.open({message, failOnCancel: false}).then(
    ({success}) => (success ? 'shared' : 'cancelled'),
    () => 'failed',
  );
