import { MaterialNeed } from '@/components/materials/MaterialNeed';
import { ReadOnlyBanner } from '@/components/projects/ReadOnlyBanner';
import { MaterialPurchases } from '@/components/purchases/MaterialPurchases';
import { Button } from '@/components/ui/Button';
import { Card, RowsCard } from '@/components/ui/Card';
import { Screen, ScreenBody, ScreenFooter } from '@/components/ui/Screen';
import { LongName, ScreenHeader } from '@/components/ui/ScreenHeader';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import type { ScreenProps } from '@/navigation/routes';
import { purchasesOf } from '@/planning/ledger';
import { isActive } from '@/planning/lifecycle';
import { isPartBought } from '@/planning/materialFigures';
import { describeChoice } from '@/planning/wording/phrases';
import { useMaterialFigures, usePlan, useRuntime } from '@/store/hooks';
import { attempt } from '../failures/attempt';
import { PhotoTray } from '../photos/PhotoTray';
import { useProjectCommands } from '../projects/useProjectCommands';
import { QuoteComparison } from '../quotes/QuoteComparison';

export function MaterialScreen({ route, navigation }: ScreenProps<'Material'>) {
  const { projectId, materialId } = route.params;
  const plan = usePlan(projectId);
  const figures = useMaterialFigures(plan, materialId);
  const { actions } = useRuntime();
  const { reopen } = useProjectCommands();
  const { project } = plan;
  const { material } = figures;
  const purchases = purchasesOf(plan.purchases, materialId);
  const canEdit = isActive(project);

  const handleEnough = () =>
    attempt('Could not change the material', () =>
      actions.markMaterials(projectId, [materialId], { hasEnough: !material.hasEnough }),
    );

  return (
    <Screen>
      <ScreenHeader title="Material" name={material.name} onExit={navigation.goBack}>
        {canEdit && (
          <TextButton
            label="Edit"
            size="row"
            onPress={() => navigation.navigate('MaterialForm', { projectId, materialId })}
            className="px-2.5"
          />
        )}
      </ScreenHeader>
      <ScreenBody>
        <LongName name={material.name} />
        <ReadOnlyBanner project={project} onReopen={reopen} />
        <MaterialNeed
          figures={figures}
          hint={canEdit ? describeChoice(figures) : 'Nothing was bought'}
        >
          {canEdit && (material.hasEnough || isPartBought(figures)) && (
            <TextButton
              label={material.hasEnough ? 'I need more' : 'I have enough'}
              onPress={handleEnough}
            />
          )}
        </MaterialNeed>
        <QuoteComparison project={project} figures={figures} />
        {purchases.length > 0 && (
          <Section title="Purchases">
            <RowsCard>
              <MaterialPurchases
                material={material}
                purchases={purchases}
                onOpen={(purchaseId) => navigation.navigate('Purchase', { projectId, purchaseId })}
              />
            </RowsCard>
          </Section>
        )}
        <PhotoTray
          projectId={projectId}
          ownerType="material"
          ownerId={materialId}
          isReadOnly={!canEdit}
        />
        {!!material.notes && (
          <Section title="Notes">
            <Card>
              <Text selectable>{material.notes}</Text>
            </Card>
          </Section>
        )}
      </ScreenBody>
      {canEdit && (
        <ScreenFooter>
          <Button
            label="Add quote"
            icon="add"
            onPress={() => navigation.navigate('QuoteForm', { projectId, materialId })}
            className="grow"
          />
        </ScreenFooter>
      )}
    </Screen>
  );
}
