import { Button } from '../Button';
import { SheetBody, type SheetBodyProps } from './SheetBody';
import { ask } from './sheetStore';

interface Question extends SheetBodyProps {
  /** The label of the button that says yes. */
  action: string;
}

export async function confirm({ action, children, ...body }: Question): Promise<boolean> {
  const answer = await ask<true>(body.title, (answer, dismiss) => (
    <SheetBody {...body}>
      {children}
      <Button
        label={action}
        variant={body.tone === 'danger' ? 'danger' : 'solid'}
        onPress={() => answer(true)}
      />
      <Button label="Cancel" variant="tint" onPress={dismiss} />
    </SheetBody>
  ));
  return answer ?? false;
}

/** Tells the user something, and resolves once they have closed it. */
export async function inform({ children, ...body }: SheetBodyProps): Promise<void> {
  await ask(body.title, (_, dismiss) => (
    <SheetBody {...body}>
      {children}
      <Button label="OK" variant="tint" onPress={dismiss} />
    </SheetBody>
  ));
}
