import { View } from 'react-native';
import { formatCount, formatMoney } from '@/planning/format';
import type { BatchEntry } from '@/planning/records';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Caption, Text } from '../ui/Text';

interface PurchaseRowProps {
  batch: BatchEntry;
  /** What was bought. */
  detail: string;
  currency: string;
  onOpen: (batchId: string) => void;
}

export function PurchaseRow({ batch, detail, currency, onOpen }: PurchaseRowProps) {
  const receipts = batch.photos.length;
  return (
    <ListRow
      icon="receipt-outline"
      title={batch.store || 'Purchase'}
      detail={detail}
      onPress={() => onOpen(batch.id)}
    >
      <View className="max-w-full items-end">
        <Text size="heading" weight="bold">
          {formatMoney(batch.amountPaid, currency)}
        </Text>
        {receipts > 0 && (
          <View
            role="img"
            aria-label={formatCount(receipts, 'receipt')}
            className="flex-row items-center gap-1"
          >
            <Icon name="image-outline" size={15} color="muted" />
            <Caption>{receipts}</Caption>
          </View>
        )}
      </View>
    </ListRow>
  );
}
