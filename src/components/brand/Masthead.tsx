import { View } from 'react-native';
import { Figure } from '../ui/Figure';
import { Text } from '../ui/Text';
import { Mark } from './Mark';

export function Masthead() {
  return (
    <View className="items-center gap-2">
      <View className="pb-3">
        <Mark size={88} />
      </View>
      <Figure role="heading">Wholepack</Figure>
      <View className="max-w-76">
        <Text size="heading" color="muted" className="text-center">
          Know what the whole job costs before you buy.
        </Text>
      </View>
    </View>
  );
}
