import { memo, useState } from 'react';
import { FlatList, View } from 'react-native';
import { Mark } from '@/components/brand/Mark';
import { PacksIllustration } from '@/components/brand/PacksIllustration';
import { ProjectCard } from '@/components/projects/ProjectCard';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { Emblem, Icon } from '@/components/ui/Icon';
import { Screen } from '@/components/ui/Screen';
import { Spread } from '@/components/ui/Spread';
import { Tabs } from '@/components/ui/Tabs';
import { Caption, Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import type { ScreenProps } from '@/navigation/routes';
import { isActive } from '@/planning/lifecycle';
import type { Project } from '@/planning/records';
import { useLazyPlan, useProjects } from '@/store/hooks';
import { latestProjects, PROJECTS_IN_VIEW } from '@/store/projectStore';
import { DraftBanner } from '../editor/DraftBanner';
import { useFormPreload } from '../editor/useFormPreload';
import { usePhotoRecovery } from '../photos/photoCommands';
import { useProjectCommands } from './useProjectCommands';

const ProjectRow = memo(function ProjectRow({ project }: { project: Project }) {
  const plan = useLazyPlan(project.id);
  const { open, showProjectMenu } = useProjectCommands();
  const handleOpen = () => open(project);
  const handleMenu = () =>
    plan &&
    showProjectMenu(plan, [{ label: 'Open', icon: 'folder-open-outline', onPress: handleOpen }]);
  return <ProjectCard project={project} plan={plan} onOpen={handleOpen} onMenu={handleMenu} />;
});

export function ProjectsScreen({ navigation }: ScreenProps<'Projects'>) {
  const projects = latestProjects(useProjects());
  const lists = {
    Active: projects.filter(isActive),
    Archived: projects.filter((project) => !isActive(project)),
  };
  const [tab, setTab] = useState<keyof typeof lists>('Active');

  usePhotoRecovery();
  useFormPreload();

  function handleNew() {
    setTab('Active');
    navigation.navigate('ProjectForm', {});
  }

  const handleBackup = () => navigation.navigate('Backup');

  const empty =
    tab === 'Active' ? (
      <EmptyState
        illustration={<PacksIllustration />}
        title={
          projects.length > 0 ? 'No active projects' : 'No projects yet — create your first project'
        }
        text="Say how much you need and what the packs cost. See which is cheapest for the job."
      >
        <Button label="New project" icon="add" onPress={handleNew} />
        <TextButton label="Restore a backup" size="body" onPress={handleBackup} />
      </EmptyState>
    ) : (
      <EmptyState
        illustration={<Emblem name="archive-outline" />}
        title="Nothing archived yet"
        text="Projects that you complete or archive are kept here, ready to reopen or copy."
      />
    );

  return (
    <Screen>
      <View className="gap-3 px-4 pt-3">
        <Spread>
          <View className="max-w-full flex-row items-center gap-2.5">
            <Mark size={32} />
            <Text role="heading" size="title" weight="bold">
              Projects
            </Text>
          </View>
          <Chip label="Backup" icon="save-outline" onPress={handleBackup} />
        </Spread>
        <Tabs
          tabs={[
            { name: 'Active', count: lists.Active.length },
            { name: 'Archived', count: lists.Archived.length },
          ]}
          selected={tab}
          onSelect={setTab}
        />
      </View>
      <View className="flex-1">
        <FlatList
          key={tab}
          data={lists[tab]}
          renderItem={({ item }) => <ProjectRow project={item} />}
          initialNumToRender={PROJECTS_IN_VIEW}
          windowSize={3}
          contentContainerClassName={`grow gap-2.5 px-4 ${lists[tab].length > 0 ? 'pb-24' : 'pb-2'}`}
          ListHeaderComponent={DraftBanner}
          ListFooterComponent={
            <View className="flex-row flex-wrap items-center justify-center gap-x-1.5">
              <Icon name="lock-closed-outline" size={15} color="muted" />
              <Caption>Stored only on this device ·</Caption>
              <TextButton label="Privacy policy" onPress={() => navigation.navigate('Privacy')} />
            </View>
          }
          ListEmptyComponent={<View className="grow justify-center pb-12">{empty}</View>}
        />
        {lists[tab].length > 0 && (
          <Button
            label="New project"
            icon="add"
            variant="floating"
            onPress={handleNew}
            className="absolute bottom-5 right-4"
          />
        )}
      </View>
    </Screen>
  );
}
