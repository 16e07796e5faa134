import { isActive } from '@/planning/lifecycle';
import type { Project } from '@/planning/records';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

interface ReadOnlyBannerProps {
  project: Project;
  onReopen: (project: Project) => void;
}

/** Draws nothing for an active project. */
export function ReadOnlyBanner({ project, onReopen }: ReadOnlyBannerProps) {
  if (isActive(project)) return null;
  return (
    <Notice
      tone="info"
      icon="lock-closed-outline"
      title="Read-only"
      text={`This project is ${project.status}.`}
    >
      <Button label="Reopen" isCompact onPress={() => onReopen(project)} />
    </Notice>
  );
}
