import { useEffect, useState } from 'react';
import type { Holdings } from '@/backup/backups';
import { RowsCard } from '@/components/ui/Card';
import { HeroCard } from '@/components/ui/HeroCard';
import { ListRow } from '@/components/ui/ListRow';
import { Screen, ScreenBody } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Spread } from '@/components/ui/Spread';
import { Stat } from '@/components/ui/Stat';
import { Caption } from '@/components/ui/Text';
import type { ScreenProps } from '@/navigation/routes';
import { dayOf } from '@/planning/days';
import type { Counts } from '@/planning/records';
import { formatShortDay } from '@/planning/wording/dates';
import { formatCount, formatExact } from '@/planning/wording/format';
import { useProjects, useRuntime } from '@/store/hooks';
import { attempt } from '../failures/attempt';
import { backupCommands } from './backupCommands';

export function BackupScreen({ navigation }: ScreenProps<'Backup'>) {
  const runtime = useRuntime();
  const { exportTo, importFile, recover } = backupCommands(runtime);

  // Counted again whenever a restore has replaced the projects.
  const projects = useProjects();
  const [holdings, setHoldings] = useState<Holdings>();
  useEffect(() => {
    void attempt('Could not count your data', () => runtime.backups.holdings().then(setHoldings));
  }, [runtime, projects]);
  const count = (kind: keyof Counts) => (holdings ? formatExact(holdings.counts[kind]) : '…');

  return (
    <Screen>
      <ScreenHeader title="Backup" onExit={navigation.goBack} />
      <ScreenBody>
        <HeroCard label="On this device only" figure={formatCount(projects.length, 'project')}>
          <Spread>
            <Stat look="hero" label="Materials" value={count('materials')} />
            <Stat look="hero" label="Purchases" value={count('batches')} />
            <Stat look="hero" label="Images" value={count('images')} />
          </Spread>
        </HeroCard>
        <RowsCard>
          <ListRow
            icon="download-outline"
            title="Export backup"
            detail="One file, photos included"
            onPress={() => exportTo('folder')}
          />
          <ListRow
            icon="share-outline"
            title="Share backup"
            detail="Send it to another app or phone"
            onPress={() => exportTo('share')}
          />
          <ListRow
            icon="folder-open-outline"
            title="Import backup"
            detail="Checked and previewed first"
            onPress={importFile}
          />
        </RowsCard>
        {!!holdings?.restoredAt && (
          <RowsCard>
            <ListRow
              icon="arrow-undo-outline"
              title="Recover previous data"
              detail={`From before the restore on ${formatShortDay(dayOf(new Date(holdings.restoredAt)))}`}
              onPress={recover}
            />
          </RowsCard>
        )}
        <Caption className="px-4 pt-2 text-center">
          This phone holds your only copy. Export to a folder such as Documents, and keep the file
          private: it is not encrypted.
        </Caption>
      </ScreenBody>
    </Screen>
  );
}
