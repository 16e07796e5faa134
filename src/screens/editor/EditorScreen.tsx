import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { useWindowDimensions, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KeyTargetContext, SumKeys, type KeyTarget } from '@/components/numbers/SumKeys';
import { Announced } from '@/components/ui/Announced';
import { Button } from '@/components/ui/Button';
import { FormScroller } from '@/components/ui/form/FormScroller';
import { Notice } from '@/components/ui/Notice';
import { Pressable } from '@/components/ui/Pressable';
import { Screen, ScreenFooter } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useKeyboardHeight } from '@/components/ui/useKeyboardHeight';
import { useStack } from '@/navigation/routes';
import { titleOf } from './subjects';
import type { Editor } from './useEditor';

/** Under a focused field, for its message. */
const MESSAGE_ROOM = 56;

/** Heights at the normal text size. Only the keys do not grow with the text. */
const HEIGHTS = { header: 64, field: 70, buttons: 70, keys: 52 };

/** Whether the keyboard and the buttons above it would leave no room for the focused field. */
function useIsCramped(buttons: number): boolean {
  const { height, fontScale } = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  const rows = fontScale > 1 ? buttons : 1;
  const needed =
    (HEIGHTS.header + HEIGHTS.field + HEIGHTS.buttons * rows) * fontScale + HEIGHTS.keys;
  const keyboard = useKeyboardHeight();
  return keyboard > 0 && height - top - keyboard < needed;
}

interface SaveButtonsProps<Values extends FieldValues> {
  editor: Editor<Values>;
  onSaveAndAddAnother?: () => void;
}

function SaveButtons<Values extends FieldValues>({
  editor: { form, submit },
  onSaveAndAddAnother,
}: SaveButtonsProps<Values>) {
  const { isValid } = useFormState({ control: form.control });
  return (
    <View className="w-full flex-row flex-wrap gap-2.5">
      {onSaveAndAddAnother && (
        <Button
          label="Save and add another"
          variant="tint"
          disabled={!isValid}
          onPress={onSaveAndAddAnother}
          className="grow"
        />
      )}
      <Button label="Save" disabled={!isValid} onPress={submit} className="grow" />
      {/* A tap on a disabled Save shows what is missing. */}
      {!isValid && (
        <Pressable accessible={false} tabIndex={-1} onPress={submit} className="absolute inset-0" />
      )}
    </View>
  );
}

interface EditorScreenProps<Values extends FieldValues>
  extends SaveButtonsProps<Values>, PropsWithChildren {
  /** How much to keep in view under the focused field, where the form answers what is typed. */
  answerRoom?: number;
  /** Stands in the header. */
  action?: ReactNode;
}

/** The frame of every form, with Save above the keyboard where there is room for it. */
export function EditorScreen<Values extends FieldValues>({
  editor,
  onSaveAndAddAnother,
  answerRoom = MESSAGE_ROOM,
  action,
  children,
}: EditorScreenProps<Values>) {
  const [keyTarget, setKeyTarget] = useState<KeyTarget | null>(null);
  const navigation = useStack();
  const { bottom } = useSafeAreaInsets();
  const isCramped = useIsCramped(onSaveAndAddAnother ? 2 : 1);
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Screen>
      <ScreenHeader
        title={titleOf(editor.subject)}
        aside={!isCramped && action}
        exit="Close"
        onExit={navigation.goBack}
      />
      <FormScroller footerHeight={footerHeight} answerRoom={answerRoom}>
        <KeyTargetContext value={setKeyTarget}>{children}</KeyTargetContext>
      </FormScroller>
      <KeyboardStickyView
        offset={{ opened: bottom }}
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      >
        <ScreenFooter below={keyTarget && <SumKeys {...keyTarget} />}>
          {!isCramped && (
            <>
              {!!editor.failure && (
                <Announced message={editor.failure} className="w-full">
                  <Notice
                    tone="danger"
                    icon="alert-circle"
                    title="Not saved"
                    text={editor.failure}
                  />
                </Announced>
              )}
              <SaveButtons editor={editor} onSaveAndAddAnother={onSaveAndAddAnother} />
            </>
          )}
        </ScreenFooter>
      </KeyboardStickyView>
    </Screen>
  );
}
