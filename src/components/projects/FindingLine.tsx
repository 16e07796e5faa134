import type { Finding } from '@/planning/wording/findings';
import { Caption, Span, type TextColor } from '../ui/Text';

const COLORS: Record<Finding['mood'], TextColor> = {
  good: 'accent',
  neutral: 'muted',
  bad: 'danger',
};

interface FindingLineProps {
  finding: Finding | null;
  /** A plain remark that stands before it. */
  lead?: string;
}

export function FindingLine({ finding, lead }: FindingLineProps) {
  if (!finding) return null;
  const { text, mood } = finding;
  return (
    <Caption color={COLORS[mood]} weight={mood === 'neutral' ? 'regular' : 'semibold'}>
      {!!lead && (
        <Span weight="regular" color="muted">
          {lead} ·{' '}
        </Span>
      )}
      {text}
    </Caption>
  );
}
