import type { Finding } from '@/planning/wording/findings';
import { Caption, type TextColor } from '../ui/Text';

const COLORS: Record<Finding['mood'], TextColor> = {
  good: 'accent',
  neutral: 'muted',
  bad: 'danger',
};

export function FindingLine({ finding }: { finding: Finding | null }) {
  if (!finding) return null;
  const { text, mood } = finding;
  return (
    <Caption color={COLORS[mood]} weight={mood === 'neutral' ? 'regular' : 'semibold'}>
      {text}
    </Caption>
  );
}
