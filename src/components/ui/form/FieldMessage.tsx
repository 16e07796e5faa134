import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Announced } from '../Announced';
import { Icon } from '../Icon';
import { Caption } from '../Text';

interface FieldMessageProps extends PropsWithChildren {
  message: string | undefined;
}

/** Why a field fails. Its children are answers that can be tapped. */
export function FieldMessage({ message, children }: FieldMessageProps) {
  if (!message) return null;
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1 pt-1.5">
      <Announced message={message} className="max-w-full flex-row gap-1">
        <Icon name="alert-circle" size={17} color="danger" />
        <Caption color="danger">{message}</Caption>
      </Announced>
      {children}
    </View>
  );
}
