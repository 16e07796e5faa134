import { QuoteSummary } from '@/components/quotes/QuoteSummary';
import { Steps } from '@/components/quotes/Steps';
import { Button } from '@/components/ui/Button';
import { Screen, ScreenBody, ScreenFooter } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Section } from '@/components/ui/Section';
import type { ScreenProps } from '@/navigation/routes';
import { planningSteps, purchaseSteps } from '@/planning/calculation';
import { compare } from '@/planning/comparison';
import { isActive } from '@/planning/lifecycle';
import { useMaterialPlan, usePlan } from '@/store/hooks';
import { useQuoteCommands } from './parts/useQuoteCommands';

export function CalculationScreen({ route, navigation }: ScreenProps<'Calculation'>) {
  const { projectId, materialId, quoteId } = route.params;
  const projectPlan = usePlan(projectId);
  const plan = useMaterialPlan(projectPlan, materialId);
  const { project, batches } = projectPlan;
  const { material } = plan;
  const { selectedQuoteId, select } = useQuoteCommands(material, project.currencyCode);

  const option = compare(material, material.quotes).options.find(
    ({ quote }) => quote.id === quoteId,
  );
  if (!option) return null;
  const lines = batches
    .flatMap((batch) => batch.lines)
    .filter((line) => line.materialId === materialId);
  const planning = planningSteps(material, plan.needed, option, project.currencyCode);
  const buying = purchaseSteps(plan, lines, option, material.unit);

  return (
    <Screen>
      <ScreenHeader title="Calculation" onExit={navigation.goBack} />
      <ScreenBody>
        <QuoteSummary option={option} plan={plan} currency={project.currencyCode} />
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
