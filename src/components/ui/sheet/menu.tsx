import { FlatList, View } from 'react-native';
import { Icon, type IconName } from '../Icon';
import { Pressable } from '../Pressable';
import { Caption, Span, Text } from '../Text';
import { ask } from './sheetStore';

export interface MenuItem {
  label: string;
  icon: IconName;
  detail?: string;
  isDestructive?: boolean;
  /** Marks the choice that is in force. */
  isCurrent?: boolean;
  onPress: () => void;
}

function MenuRow({ label, icon, detail, isDestructive, isCurrent, onPress }: MenuItem) {
  const color = isDestructive ? 'danger' : 'ink';
  return (
    <Pressable
      role="button"
      accessibilityState={{ selected: isCurrent }}
      onPress={onPress}
      className={`min-h-13 flex-row items-center gap-3.5 border-divider py-2 active:opacity-60 ${isDestructive ? 'border-t' : ''}`}
    >
      <Icon
        name={isCurrent ? 'checkmark-circle' : icon}
        size={22}
        color={isCurrent ? 'accent' : color}
      />
      <View className="flex-1">
        <Text size="row" color={color}>
          {label}
        </Text>
        {!!detail && (
          <Caption>
            {isCurrent && <Span color="accent">Current · </Span>}
            {detail}
          </Caption>
        )}
      </View>
    </Pressable>
  );
}

/** Items that are `false` do not apply, and are left out. */
export function showMenu(title: string, items: readonly (MenuItem | false)[]): void {
  void ask<MenuItem>(title, (choose) => (
    <FlatList
      data={items.filter((item) => item !== false)}
      renderItem={({ item }) => <MenuRow {...item} onPress={() => choose(item)} />}
      initialNumToRender={16}
      className="grow-0"
      contentContainerClassName="px-5 pb-4"
      ListHeaderComponent={
        <Caption role="heading" weight="semibold" className="py-2">
          {title}
        </Caption>
      }
    />
  )).then((chosen) => chosen?.onPress());
}
