import { QuoteSummary } from '@/components/quotes/QuoteSummary';
import { Steps } from '@/components/quotes/Steps';
import { Button } from '@/components/ui/Button';
import { Screen, ScreenBody, ScreenFooter } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Section } from '@/components/ui/Section';
import type { ScreenProps } from '@/navigation/routes';
import { compare } from '@/planning/comparison';
import { workingOf } from '@/planning/input/materialForm';
import { movementsByMaterial } from '@/planning/ledger';
import { isActive } from '@/planning/lifecycle';
import { needSteps, purchaseSteps, quoteSteps } from '@/planning/wording/calculationSteps';
import { useMaterialFigures, usePlan } from '@/store/hooks';
import { useQuoteCommands } from './useQuoteCommands';

export function CalculationScreen({ route, navigation }: ScreenProps<'Calculation'>) {
  const { projectId, materialId, quoteId } = route.params;
  const plan = usePlan(projectId);
  const figures = useMaterialFigures(plan, materialId);
  const { project, purchases } = plan;
  const { material } = figures;
  const { selectedQuoteId, select } = useQuoteCommands(material, project.currencyCode);

  const option = compare(material, material.quotes).options.find(
    ({ quote }) => quote.id === quoteId,
  );
  if (!option) return null;
  const lines = movementsByMaterial(purchases).get(materialId) ?? [];
  const planning = [
    ...needSteps(figures, workingOf(material)),
    ...quoteSteps(figures, option, project.currencyCode),
  ];
  const buying = purchaseSteps(figures, lines, option);

  return (
    <Screen>
      <ScreenHeader title="Calculation" onExit={navigation.goBack} />
      <ScreenBody>
        <QuoteSummary option={option} figures={figures} currency={project.currencyCode} />
        <Steps steps={planning} firstNumber={1} />
        {buying.length > 0 && (
          <Section title="With what you have bought">
            <Steps steps={buying} firstNumber={planning.length + 1} />
          </Section>
        )}
      </ScreenBody>
      {isActive(project) && (
        <ScreenFooter>
          {quoteId === selectedQuoteId ? (
            <Button
              label="Selected for this material"
              icon="checkmark-circle"
              variant="tint"
              onPress={navigation.goBack}
              className="grow"
            />
          ) : (
            <Button label="Select this quote" onPress={() => select(quoteId)} className="grow" />
          )}
        </ScreenFooter>
      )}
    </Screen>
  );
}
