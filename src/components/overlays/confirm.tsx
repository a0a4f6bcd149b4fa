import { Dialog } from 'heroui-native/dialog';
import { createContext, type PropsWithChildren, use, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { Button } from '../Button';

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** True for an offer, which loses nothing. */
  isHarmless?: boolean;
}

export const DISCARD_CHANGES: Question = {
  title: 'Discard your changes?',
  message: 'They haven’t been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
};

type Confirm = (question: Question) => Promise<boolean>;

const ConfirmContext = createContext<Confirm | null>(null);

/** Asks before something that Undo cannot cover. */
export function useConfirm(): Confirm {
  const confirm = use(ConfirmContext);
  if (!confirm) throw new Error('useConfirm needs a ConfirmProvider above it.');
  return confirm;
}

export function ConfirmProvider({ children }: PropsWithChildren) {
  const [asked, setAsked] = useState<(Question & { resolve: (yes: boolean) => void }) | null>(null);

  const confirm: Confirm = (question) => {
    Keyboard.dismiss();
    return new Promise((resolve) => setAsked({ ...question, resolve }));
  };

  function answer(yes: boolean) {
    asked?.resolve(yes);
    setAsked(null);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {asked && (
        <Dialog isOpen animation="disable-all" onOpenChange={() => answer(false)}>
          {/* In a window of its own, it would show above the lock. */}
          <Dialog.Portal disableFullWindowOverlay>
            <Dialog.Overlay />
            <Dialog.Content isSwipeable={false} className="gap-2 border border-border">
              <Dialog.Title className="font-bold text-xl">{asked.title}</Dialog.Title>
              <Dialog.Description>{asked.message}</Dialog.Description>
              <View className="mt-3 gap-2">
                <Button
                  variant={asked.isHarmless ? 'primary' : 'danger'}
                  label={asked.confirmLabel}
                  onPress={() => answer(true)}
                />
                <Button
                  variant="secondary"
                  label={asked.cancelLabel ?? 'Cancel'}
                  onPress={() => answer(false)}
                />
              </View>
            </Dialog.Content>
          </Dialog.Portal>
        </Dialog>
      )}
    </ConfirmContext>
  );
}
