import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** How long a transition takes, in milliseconds: brief, or nothing where motion is reduced. */
export function useMotionDuration(): number {
  const [isReduced, setIsReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsReduced);
    return () => subscription.remove();
  }, []);
  return isReduced ? 0 : 160;
}
