import type { PropsWithChildren } from 'react';
import { Icon, RoundIcon, type IconName } from './Icon';
import { Pressable } from './Pressable';
import { Lead, Spread } from './Spread';
import { Caption, Text } from './Text';
import type { Tone } from './tones';

interface ListRowProps extends PropsWithChildren {
  icon: IconName;
  tone?: Tone;
  title: string;
  detail: string;
  onPress: () => void;
}

/** A row that opens something. It ends in its child, or else in a chevron. */
export function ListRow({ icon, tone, title, detail, onPress, children }: ListRowProps) {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="flex-row items-center gap-3 py-3.5 active:opacity-60"
    >
      <RoundIcon name={icon} tone={tone} />
      <Spread className="flex-1">
        <Lead>
          <Text size="row" weight="semibold">
            {title}
          </Text>
          <Caption>{detail}</Caption>
        </Lead>
        {children}
      </Spread>
      {!children && <Icon name="chevron-forward" size={18} color="muted" />}
    </Pressable>
  );
}
