import { View } from 'react-native';
import { RowsCard } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Emblem } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Screen, ScreenBody } from '@/components/ui/Screen';
import { hideProgress, showBusy } from '@/components/ui/sheet/progress';
import { Caption } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import type { Device } from '@/device/device';
import { exportDamagedData, replaceDamagedData } from '@/store/rescue';
import { attempt } from '../failures/attempt';
import { importPicked, runExport, thenRestoring } from './backupCommands';
import { confirmFreshStart, previewRescue } from './restoreQuestions';

interface DamagedScreenProps {
  device: Device;
  /** Opens the data that is now in use. */
  onRestart: () => void;
}

export function DamagedScreen({ device, onRestart }: DamagedScreenProps) {
  const handleRestore = () =>
    importPicked(
      device,
      (file, job) =>
        replaceDamagedData(device, ({ backups }) =>
          backups.importFile(file, job, thenRestoring(previewRescue)),
        ),
      onRestart,
    );

  const handleStartAfresh = () =>
    attempt('Could not start afresh', async () => {
      if (!(await confirmFreshStart())) return;
      showBusy('Setting the damaged data aside');
      await replaceDamagedData(device, async () => true).finally(hideProgress);
      onRestart();
    });

  return (
    <Screen>
      <ScreenBody>
        <View className="grow justify-center gap-2.5">
          <EmptyState
            illustration={<Emblem name="warning-outline" tone="danger" />}
            title="Your data is damaged"
            text="Part of the file that holds your projects cannot be read. Nothing has been deleted."
          />
          <RowsCard>
            <ListRow
              icon="refresh"
              title="Try again"
              detail="In case the fault has passed"
              onPress={onRestart}
            />
            <ListRow
              icon="folder-open-outline"
              title="Restore a backup"
              detail="From a file that you exported"
              onPress={handleRestore}
            />
            <ListRow
              icon="add"
              title="Start afresh"
              detail="With no projects"
              onPress={handleStartAfresh}
            />
          </RowsCard>
          <Caption className="px-4 pt-2 text-center">
            The last two set the damaged file and its photos aside. They stay on this device until
            you delete them, under Backup.
          </Caption>
          <TextButton
            label="Try to export it first"
            size="label"
            onPress={() => runExport('folder', (job) => exportDamagedData(device, job))}
          />
        </View>
      </ScreenBody>
    </Screen>
  );
}
