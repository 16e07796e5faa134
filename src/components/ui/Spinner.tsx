import { ActivityIndicator } from 'react-native';
import { usePalette } from '@/theme/usePalette';

export function Spinner({ label }: { label: string }) {
  return <ActivityIndicator aria-label={label} color={usePalette().accent} />;
}
