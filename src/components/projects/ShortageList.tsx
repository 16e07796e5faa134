import { View } from 'react-native';
import type { MaterialFigures } from '@/planning/materialFigures';
import { formatQuantity } from '@/planning/wording/format';
import { Badge } from '../ui/Badge';
import { FoldingRows } from '../ui/FoldingRows';
import { Lead, Spread } from '../ui/Spread';
import { Span, Text } from '../ui/Text';

export function ShortageList({ shortages }: { shortages: readonly MaterialFigures[] }) {
  return (
    <View>
      <FoldingRows
        items={shortages}
        folded={6}
        renderRow={({ material, shortage, choice }) => (
          <Spread key={material.id} className="py-2.5">
            <Lead>
              <Text>
                {material.name}
                {!choice && (
                  <Span weight="regular" color="muted">
                    {' '}
                    · Not planned
                  </Span>
                )}
              </Text>
            </Lead>
            <Badge tone="warning" label={`${formatQuantity(shortage, material.unit)} short`} />
          </Spread>
        )}
      />
    </View>
  );
}
