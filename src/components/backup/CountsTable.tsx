import { View } from 'react-native';
import type { Counts } from '@/planning/records';
import { formatExact } from '@/planning/wording/format';
import { Rows } from '../ui/Card';
import { Spread } from '../ui/Spread';
import { Caption, Text } from '../ui/Text';

const ROWS = [
  ['projects', 'Projects'],
  ['materials', 'Materials'],
  ['batches', 'Purchases'],
  ['images', 'Images'],
] as const;

const COLUMNS = 'ml-auto w-text-lg max-w-full flex-row';
const CELL = 'flex-1 text-right';

interface CountsTableProps {
  /** Left out where this device's data cannot be read. */
  present?: Counts;
  incoming: Counts;
  /** The heading over the incoming counts. */
  source: string;
}

export function CountsTable({ present, incoming, source }: CountsTableProps) {
  return (
    <View>
      <Rows>
        <View aria-hidden className={`py-2 ${COLUMNS}`}>
          {present && <Caption className={CELL}>This device</Caption>}
          <Caption weight="semibold" color="ink" className={CELL}>
            {source}
          </Caption>
        </View>
        {ROWS.map(([kind, label]) => (
          <Spread
            key={kind}
            accessible
            role="group"
            aria-label={`${label}: ${present ? `this device ${present[kind]}, ` : ''}${source.toLowerCase()} ${incoming[kind]}`}
            className="py-2.5"
          >
            <Text>{label}</Text>
            <View className={COLUMNS}>
              {present && (
                <Text color="muted" className={CELL}>
                  {formatExact(present[kind])}
                </Text>
              )}
              <Text weight="bold" className={CELL}>
                {formatExact(incoming[kind])}
              </Text>
            </View>
          </Spread>
        ))}
      </Rows>
    </View>
  );
}
