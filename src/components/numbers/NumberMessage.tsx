import { fieldText } from '@/planning/input/readNumber';
import { Chip } from '../ui/Chip';
import { FieldMessage } from '../ui/form/FieldMessage';

interface NumberMessageProps {
  field: { message?: string; choices?: readonly number[]; setText: (text: string) => void };
}

/** Why a number field fails, with a chip for each thing that ambiguous text could mean. */
export function NumberMessage({ field: { message, choices = [], setText } }: NumberMessageProps) {
  return (
    <FieldMessage message={message}>
      {choices.map(fieldText).map((choice) => (
        <Chip key={choice} label={choice} onPress={() => setText(choice)} />
      ))}
    </FieldMessage>
  );
}
