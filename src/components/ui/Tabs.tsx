import { View } from 'react-native';
import { Pressable } from './Pressable';
import { Text } from './Text';

interface TabsProps<Name extends string> {
  tabs: readonly { name: Name; label?: string; count?: number }[];
  selected: Name;
  onSelect: (name: Name) => void;
}

/** A segmented switch. */
export function Tabs<Name extends string>({ tabs, selected, onSelect }: TabsProps<Name>) {
  return (
    <View role="tablist" className="flex-row flex-wrap rounded-button bg-divider">
      {tabs.map(({ name, label = name, count = 0 }) => (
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
              {count > 0 ? `${label} · ${count}` : label}
            </Text>
          </View>
        </Pressable>
      ))}
    </View>
  );
}
