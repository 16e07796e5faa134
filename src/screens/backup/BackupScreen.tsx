import { useEffect, useState } from 'react';
import type { Holdings } from '@/backup/backups';
import type { PreviousData } from '@/backup/snapshot';
import { RowsCard } from '@/components/ui/Card';
import { HeroCard } from '@/components/ui/HeroCard';
import { ListRow } from '@/components/ui/ListRow';
import { Screen, ScreenBody } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Spread } from '@/components/ui/Spread';
import { Stat } from '@/components/ui/Stat';
import { Caption } from '@/components/ui/Text';
import type { ScreenProps } from '@/navigation/routes';
import type { Counts } from '@/planning/records';
import { formatInstant } from '@/planning/wording/dates';
import { formatBytes, formatCount, formatExact } from '@/planning/wording/format';
import { describeCounts } from '@/planning/wording/phrases';
import { useProjects, useRuntime } from '@/store/hooks';
import { attempt } from '../failures/attempt';
import { backupCommands } from './backupCommands';

function describeLastExport(holdings: Holdings | undefined): string {
  if (!holdings) return '…';
  return holdings.lastExportAt
    ? `Last exported ${formatInstant(holdings.lastExportAt)}`
    : 'No export yet from this device';
}

const describePrevious = ({ setAsideAt, counts }: PreviousData) =>
  `Set aside ${formatInstant(setAsideAt)}${counts ? `, with ${describeCounts(counts)}` : ''}`;

export function BackupScreen({ navigation }: ScreenProps<'Backup'>) {
  const runtime = useRuntime();
  const { exportTo, importFile, recover, deleteDamaged } = backupCommands(runtime);

  const projects = useProjects();
  const [holdings, setHoldings] = useState<Holdings>();
  const [commandsDone, setCommandsDone] = useState(0);
  useEffect(() => {
    void attempt('Could not count your data', () => runtime.backups.holdings().then(setHoldings));
  }, [runtime, commandsDone]);
  const thenRecount = (command: () => Promise<void>) => () =>
    command().then(() => setCommandsDone((done) => done + 1));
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
            detail={describeLastExport(holdings)}
            onPress={thenRecount(() => exportTo('folder'))}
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
            onPress={thenRecount(importFile)}
          />
        </RowsCard>
        {holdings?.previous && (
          <RowsCard>
            <ListRow
              icon="arrow-undo-outline"
              title="Recover previous data"
              detail={describePrevious(holdings.previous)}
              onPress={thenRecount(recover)}
            />
          </RowsCard>
        )}
        {typeof holdings?.bytesKeptAside === 'number' && (
          <RowsCard>
            <ListRow
              icon="trash-outline"
              tone="danger"
              title="Delete damaged data"
              detail={`${formatBytes(holdings.bytesKeptAside)} is set aside on this device`}
              onPress={thenRecount(deleteDamaged)}
            />
          </RowsCard>
        )}
        <Caption className="px-4 pt-2 text-center">
          This phone holds your only copy. A backup is one file, photos included. Export it to a
          folder such as Documents, and keep it private: it is not encrypted.
        </Caption>
      </ScreenBody>
    </Screen>
  );
}
