import type {PayMode} from '@credit-book/core';
import type {IconName} from '@/components/Icon';
import type {Tone} from '@/theme/palette';

export const PAY_MODE_LOOKS: Record<PayMode, {icon: IconName; tone: Tone}> = {
  none: {icon: 'credit-card-off', tone: 'neutral'},
  test: {icon: 'science', tone: 'warning'},
  live: {icon: 'credit-score', tone: 'success'},
};
