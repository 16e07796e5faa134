import { View } from 'react-native';
import { Text } from '../ui/Text';
import { Mark } from './Mark';

export function Masthead() {
  return (
    <View className="items-center gap-2">
      <Mark size={88} />
      <Text role="heading" size="display" weight="bold" className="mt-3 text-center">
        Wholepack
      </Text>
      <View className="max-w-[19rem]">
        <Text size="heading" color="muted" className="text-center">
          Know what the whole job costs before you buy.
        </Text>
      </View>
    </View>
  );
}
