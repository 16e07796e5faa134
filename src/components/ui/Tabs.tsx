import { View } from 'react-native';
import { Pressable } from './Pressable';
import { Text } from './Text';

interface TabsProps<Name extends string> {
  tabs: readonly { name: Name; count: number }[];
  selected: Name;
  onSelect: (name: Name) => void;
}

/** A segmented switch between a few lists. */
export function Tabs<Name extends string>({ tabs, selected, onSelect }: TabsProps<Name>) {
  return (
    <View role="tablist" className="flex-row flex-wrap rounded-button bg-divider">
      {tabs.map(({ name, count }) => (
        <Pressable
          key={name}
          role="tab"
          aria-selected={name === selected}
          onPress={() => onSelect(name)}
          className="min-h-11 grow basis-text-sm p-0.75 active:opacity-70"
        >
          <View
            className={`min-h-9.5 justify-center rounded-field px-2 py-1 ${name === selected ? 'bg-thumb' : 'bg-divider'}`}
          >
            <Text
              size="label"
              weight="semibold"
              color={name === selected ? 'ink' : 'muted'}
              className="text-center"
            >
              {count > 0 ? `${name} · ${count}` : name}
            </Text>
          </View>
        </Pressable>
      ))}
    </View>
  );
}
