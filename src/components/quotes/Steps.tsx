import { View } from 'react-native';
import type { Step } from '@/planning/wording/calculationSteps';
import { RowsCard } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { Caption, Span, Text } from '../ui/Text';

interface StepsProps {
  steps: readonly Step[];
  firstNumber: number;
}

export function Steps({ steps, firstNumber }: StepsProps) {
  return (
    <RowsCard>
      {steps.map(({ title, working, result, note, tip }, index) => (
        <View key={title} className="gap-2 py-3">
          <View accessible className="flex-row gap-3">
            <View className="h-7 w-7 items-center justify-center rounded-full bg-accent-tint">
              <Text size="bullet" weight="bold" color="accent" allowFontScaling={false}>
                {firstNumber + index}
              </Text>
            </View>
            <View className="flex-1 gap-0.5">
              <Text weight="semibold">{title}</Text>
              <Text size="heading">
                {working}{' '}
                <Span weight="bold" color="accent">
                  {result}
                </Span>
              </Text>
              <Caption>{note}</Caption>
            </View>
          </View>
          {!!tip && <Notice tone="accent" icon="bulb-outline" text={tip} />}
        </View>
      ))}
    </RowsCard>
  );
}
