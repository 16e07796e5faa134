import type { PropsWithChildren } from 'react';
import type { Decimal } from '@/planning/decimal';
import type { Cover } from '@/planning/packs';
import { formatMoney } from '@/planning/wording/format';
import { Lead, Spread } from '../ui/Spread';
import { Text } from '../ui/Text';
import { PackBar } from './PackBar';

interface JobCostProps extends PropsWithChildren {
  cover: Cover;
  needed: Decimal;
  currency: string;
}

/** One quote's cost over its pack bar. The children say whose it is. */
export function JobCost({ cover, needed, currency, children }: JobCostProps) {
  return (
    <>
      <Spread>
        <Lead>{children}</Lead>
        <Text size="total" weight="bold">
          {formatMoney(cover.cost, currency)}
        </Text>
      </Spread>
      <PackBar cover={cover} needed={needed} isHighlighted />
    </>
  );
}
