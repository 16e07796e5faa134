import { FlatList, View } from 'react-native';
import { MaterialRow } from '@/components/materials/MaterialRow';
import { FinalCost } from '@/components/projects/FinalCost';
import { Forecast } from '@/components/projects/Forecast';
import { ProjectTotals } from '@/components/projects/ProjectTotals';
import { ReadOnlyBanner } from '@/components/projects/ReadOnlyBanner';
import { STATUS_BADGES } from '@/components/projects/statusBadges';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { CardSlice } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Emblem } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Screen, ScreenFooter } from '@/components/ui/Screen';
import { LongName, ScreenHeader } from '@/components/ui/ScreenHeader';
import { Section } from '@/components/ui/Section';
import { TextButton } from '@/components/ui/TextButton';
import type { ScreenProps } from '@/navigation/routes';
import { isActive } from '@/planning/lifecycle';
import { cheapestForUnplanned } from '@/planning/materialFigures';
import { formatCount } from '@/planning/wording/format';
import { usePlan } from '@/store/hooks';
import { useProjectCommands } from './useProjectCommands';

export function ProjectScreen({ route, navigation }: ScreenProps<'Project'>) {
  const { projectId } = route.params;
  const plan = usePlan(projectId);
  const { project, materials, purchases, totals } = plan;
  const { complete, reopen, selectQuotes, showProjectMenu } = useProjectCommands();
  const canEdit = isActive(project);
  const cheapest = canEdit ? cheapestForUnplanned(materials) : [];
  const hasMaterials = materials.length > 0;

  const handleOpenMaterial = (materialId: string) =>
    navigation.navigate('Material', { projectId, materialId });
  const handleMenu = () =>
    showProjectMenu(plan, [
      canEdit && {
        label: 'Edit project',
        icon: 'create-outline',
        onPress: () => navigation.navigate('ProjectForm', { projectId }),
      },
      canEdit && {
        label: 'Complete',
        icon: 'checkmark-done-outline',
        onPress: () => complete(plan),
      },
    ]);

  const summary = (
    <View className="gap-2.5 pb-2">
      <LongName name={project.name} />
      <ReadOnlyBanner project={project} onReopen={reopen} />
      <ProjectTotals plan={plan} />
      {!canEdit && <FinalCost plan={plan} />}
      {canEdit && hasMaterials && (
        <Forecast
          plan={plan}
          onOpenList={() => navigation.navigate('Purchases', { projectId, tab: 'To buy' })}
          onRecordPurchase={() => navigation.navigate('Purchase', { projectId })}
        />
      )}
      {hasMaterials && (
        <Section
          title={formatCount(materials.length, 'material')}
          aside={
            totals.unplanned > 0 && (
              <View className="max-w-full flex-row flex-wrap items-center gap-x-3">
                {cheapest.length > 0 && (
                  <TextButton
                    label="Select cheapest"
                    onPress={() => selectQuotes(project, cheapest)}
                    className="-my-2"
                  />
                )}
                <Badge label={`${totals.unplanned} not planned`} tone="warning" />
              </View>
            )
          }
        />
      )}
    </View>
  );

  return (
    <Screen>
      <ScreenHeader
        title="Project"
        name={project.name}
        aside={<Badge {...STATUS_BADGES[project.status]} />}
        onExit={navigation.goBack}
      >
        <IconButton
          label={`More for ${project.name}`}
          icon="ellipsis-horizontal"
          onPress={handleMenu}
        />
      </ScreenHeader>
      <FlatList
        data={materials}
        keyExtractor={({ material }) => material.id}
        renderItem={({ item, index }) => (
          <CardSlice isFirst={index === 0} isLast={index === materials.length - 1}>
            <MaterialRow
              figures={item}
              currency={project.currencyCode}
              isReadOnly={!canEdit}
              onOpen={handleOpenMaterial}
            />
          </CardSlice>
        )}
        initialNumToRender={6}
        windowSize={5}
        contentContainerClassName="px-4 pb-6 pt-1"
        ListHeaderComponent={summary}
        ListEmptyComponent={
          <EmptyState
            illustration={<Emblem name="layers-outline" />}
            title="No materials yet"
            text={
              canEdit
                ? 'Add what the job needs, such as tiles, paint or timber.'
                : 'None were added.'
            }
          />
        }
      />
      <ScreenFooter>
        <Button
          label={purchases.length > 0 ? `Purchases · ${purchases.length}` : 'Purchases'}
          icon="receipt-outline"
          variant="tint"
          onPress={() => navigation.navigate('Purchases', { projectId, tab: 'Bought' })}
          className="grow"
        />
        {canEdit && (
          <Button
            label="Add material"
            icon="add"
            onPress={() => navigation.navigate('MaterialForm', { projectId })}
            className="grow"
          />
        )}
      </ScreenFooter>
    </Screen>
  );
}
