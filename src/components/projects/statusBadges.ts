import type { Status } from '@/planning/lifecycle';
import type { BadgeProps } from '../ui/Badge';

export const STATUS_BADGES: Record<Status, BadgeProps> = {
  planning: { label: 'Planning', tone: 'neutral' },
  purchasing: { label: 'Purchasing', tone: 'accent' },
  completed: { label: 'Completed', tone: 'info' },
  archived: { label: 'Archived', tone: 'neutral' },
};
