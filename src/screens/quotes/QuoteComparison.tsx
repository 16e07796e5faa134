import { View } from 'react-native';
import { PacksIllustration } from '@/components/brand/PacksIllustration';
import { QuoteCard } from '@/components/quotes/QuoteCard';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { useStack } from '@/navigation/routes';
import { compare } from '@/planning/comparison';
import { isActive } from '@/planning/lifecycle';
import {
  betterSwitch,
  finishWith,
  isPartBought,
  type MaterialFigures,
} from '@/planning/materialFigures';
import type { Project } from '@/planning/records';
import { describeSwitch } from '@/planning/wording/phrases';
import { verdictOn, verdictOnFinishing } from '@/planning/wording/verdict';
import { useQuoteCommands } from './useQuoteCommands';

interface QuoteComparisonProps {
  project: Project;
  figures: MaterialFigures;
}

/** The verdict on a material's quotes, and their ranked cards. */
export function QuoteComparison({ project, figures }: QuoteComparisonProps) {
  const { material } = figures;
  const currency = project.currencyCode;
  const navigation = useStack();
  const { selectedQuoteId, select, showQuoteMenu } = useQuoteCommands(material, currency);
  const canEdit = isActive(project);
  const comparison = compare(material, material.quotes);
  const finishing = canEdit && isPartBought(figures) ? verdictOnFinishing(figures, currency) : null;
  const verdict = finishing ?? verdictOn(material, comparison.options, currency);
  const toRecord = finishing?.purchase;
  const better = canEdit && betterSwitch(figures);

  if (!verdict) {
    return (
      <EmptyState
        illustration={<PacksIllustration />}
        title="No quotes yet"
        text={
          canEdit
            ? 'Add the size and price of each pack on sale, and see which is cheapest for this job.'
            : 'None were added.'
        }
      />
    );
  }
  return (
    <>
      <Notice
        tone="accent"
        icon={toRecord ? undefined : 'bulb-outline'}
        title={verdict.headline}
        text={(canEdit && verdict.advice) || verdict.detail}
      >
        {toRecord && (
          <Button
            label="Record purchase"
            isCompact
            onPress={() =>
              navigation.navigate('Purchase', { projectId: project.id, quoteIds: [toRecord.id] })
            }
          />
        )}
      </Notice>
      <View role="radiogroup" aria-label="Quotes" className="gap-2.5">
        {comparison.options.map((option) => (
          <QuoteCard
            key={option.quote.id}
            option={option}
            comparison={comparison}
            finish={finishing ? finishWith(option.quote, figures) : undefined}
            unit={material.unit}
            currency={currency}
            isSelected={option.quote.id === selectedQuoteId}
            isReadOnly={!canEdit}
            onSelect={() => select(option.quote.id)}
            onMenu={() => showQuoteMenu(option.quote)}
            onShowCalculation={() =>
              navigation.navigate('Calculation', {
                projectId: project.id,
                materialId: material.id,
                quoteId: option.quote.id,
              })
            }
          />
        ))}
      </View>
      {/* This stands under the cards, so that a selection moves no card from under the finger. */}
      {better && (
        <Notice
          tone="info"
          icon="swap-horizontal"
          text={`${describeSwitch(better, figures, currency)}.`}
        >
          <Button label="Switch" isCompact onPress={() => select(better.quote.id)} />
        </Notice>
      )}
    </>
  );
}
