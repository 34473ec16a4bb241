import { create } from 'zustand';

export interface Confirmation {
  question: string;
  warning: string;
  /** The word on the button that goes ahead. */
  action: string;
}

export const useConfirmation = create<{ asked: (Confirmation & { resolve(agreed: boolean): void }) | null }>(
  () => ({ asked: null }),
);

export function answerConfirmation(agreed: boolean): void {
  const { asked } = useConfirmation.getState();
  if (!asked) return;
  useConfirmation.setState({ asked: null });
  asked.resolve(agreed);
}

export function askConfirmation(confirmation: Confirmation): Promise<boolean> {
  answerConfirmation(false);
  return new Promise((resolve) => useConfirmation.setState({ asked: { ...confirmation, resolve } }));
}
