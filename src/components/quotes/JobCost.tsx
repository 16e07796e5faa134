import type { PropsWithChildren } from 'react';
import type { Decimal } from '@/planning/decimal';
import type { Cover } from '@/planning/packs';
import { formatMoney } from '@/planning/wording/format';
import { Amount, isLongAmount } from '../ui/Amount';
import { Lead, Spread } from '../ui/Spread';
import { PackBar } from './PackBar';

interface JobCostProps extends PropsWithChildren {
  cover: Cover;
  needed: Decimal;
  currency: string;
}

/** One quote's cost over its pack bar. The children say whose it is. */
export function JobCost({ cover, needed, currency, children }: JobCostProps) {
  const cost = formatMoney(cover.cost, currency);
  return (
    <>
      <Spread>
        {/* What stands beside a long amount may hold one as long. */}
        <Lead className={isLongAmount(cost) ? 'min-w-full' : ''}>{children}</Lead>
        <Amount size="total">{cost}</Amount>
      </Spread>
      <PackBar cover={cover} needed={needed} isHighlighted />
    </>
  );
}
