import { useState } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Tabs } from '@/components/ui/Tabs';
import type { ScreenProps } from '@/navigation/routes';
import { isActive } from '@/planning/lifecycle';
import { listAsText } from '@/planning/wording/sharedList';
import { usePlan, useRuntime } from '@/store/hooks';
import { attempt } from '../failures/attempt';
import { BoughtTab } from './BoughtTab';
import { ToBuyTab } from './ToBuyTab';

export function PurchasesScreen({ route, navigation }: ScreenProps<'Purchases'>) {
  const { device } = useRuntime();
  const plan = usePlan(route.params.projectId);
  const [tab, setTab] = useState(route.params.tab);
  // A finished project has no list to buy.
  const hasList = isActive(plan.project);
  const showsList = hasList && tab === 'To buy';

  const handleShare = () =>
    attempt('Could not share the list', () => device.shareText(listAsText(plan)));

  return (
    <Screen>
      <ScreenHeader title="Purchases" onExit={navigation.goBack}>
        {showsList && plan.shortages.length > 0 && (
          <IconButton
            label="Share list"
            icon="share-outline"
            size={24}
            color="accent"
            onPress={handleShare}
          />
        )}
      </ScreenHeader>
      {hasList && (
        <View className="px-4 pb-2.5">
          <Tabs
            tabs={[
              { name: 'To buy', count: plan.shortages.length },
              { name: 'Bought', count: plan.purchases.length },
            ]}
            selected={tab}
            onSelect={setTab}
          />
        </View>
      )}
      {showsList ? <ToBuyTab plan={plan} /> : <BoughtTab plan={plan} />}
    </Screen>
  );
}
