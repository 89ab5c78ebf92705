import { create } from 'zustand';

type DialogText = { title: string; message?: string; cancelLabel?: string };

export type DialogChoice<Value extends string> = {
  value: Value;
  label: string;
  isDestructive?: boolean;
};

export type DialogRequest = DialogText & {
  choices: DialogChoice<string>[];
  submitAnswer(value: string | null): void;
};

export const useDialogStore = create<{ request: DialogRequest | null }>(() => ({ request: null }));

export function dismissDialog(): void {
  useDialogStore.getState().request?.submitAnswer(null);
}

/** Asks on the focused screen. Resolves the chosen value, or null when the owner cancels. */
export function requestChoice<Value extends string>(
  question: DialogText & { choices: DialogChoice<Value>[] },
): Promise<Value | null> {
  dismissDialog();
  return new Promise(resolve => {
    function submitAnswer(value: string | null): void {
      useDialogStore.setState({ request: null });
      resolve(question.choices.find(choice => choice.value === value)?.value ?? null);
    }
    useDialogStore.setState({ request: { ...question, submitAnswer } });
  });
}

export async function requestConfirmation({
  confirmLabel,
  isDestructive,
  ...text
}: DialogText & { confirmLabel: string; isDestructive?: boolean }): Promise<boolean> {
  const choices = [{ value: 'confirm', label: confirmLabel, isDestructive }];
  return (await requestChoice({ ...text, choices })) !== null;
}

/** A dialog whose only button closes it. */
export async function showMessageDialog(text: Required<DialogText>): Promise<void> {
  await requestChoice({ ...text, choices: [] });
}
