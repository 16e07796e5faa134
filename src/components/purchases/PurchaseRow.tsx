import { View } from 'react-native';
import type { PurchaseEntry } from '@/planning/records';
import { formatCount, formatMoney } from '@/planning/wording/format';
import { PURCHASE_WORDS } from '@/planning/wording/purchases';
import { Amount } from '../ui/Amount';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Caption } from '../ui/Text';

interface PurchaseRowProps {
  purchase: PurchaseEntry;
  /** What was bought. */
  detail: string;
  currency: string;
  onOpen: (purchaseId: string) => void;
}

export function PurchaseRow({ purchase, detail, currency, onOpen }: PurchaseRowProps) {
  const receipts = purchase.photos.length;
  const isReturn = purchase.kind === 'return';
  return (
    <ListRow
      icon={isReturn ? 'arrow-undo-outline' : 'receipt-outline'}
      tone={isReturn ? 'info' : 'accent'}
      title={purchase.store || PURCHASE_WORDS[purchase.kind].noun}
      detail={detail}
      onPress={() => onOpen(purchase.id)}
    >
      <View className="ml-auto max-w-full items-end">
        <Amount size="heading" color={isReturn ? 'accent' : 'ink'}>
          {(isReturn && purchase.amountPaid > 0 ? '−' : '') +
            formatMoney(purchase.amountPaid, currency)}
        </Amount>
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
