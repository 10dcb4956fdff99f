import type { IconName } from '@/constants/icons';
import type { ToneName } from '@/constants/theme';
import type { ReviewSession } from '@/lib/planner/planner-types';

export const SESSION_APPEARANCES: Record<
  ReviewSession['status'],
  { icon: IconName; tone: ToneName }
> = {
  planned: { icon: 'flash', tone: 'primary' },
  done: { icon: 'checkmark-circle', tone: 'success' },
  missed: { icon: 'alert-circle', tone: 'warning' },
};
