import { useEffect } from 'react';
import { AccessibilityInfo, View, type ViewProps } from 'react-native';

interface AnnouncedProps extends ViewProps {
  message: string;
}

/** Wraps something that has gone wrong, and has a screen reader say so at once. */
export function Announced({ message, ...props }: AnnouncedProps) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return <View role="alert" {...props} />;
}
