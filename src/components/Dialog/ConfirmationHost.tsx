import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useState,
} from 'react';

import {Dialog, type DialogAction} from 'components/Dialog';

export interface Confirmation {
  title: string;
  message: string;
  actions: DialogAction[];
  cancelLabel?: string;
}

type ShowConfirmation = (confirmation: Confirmation) => void;

const ConfirmationContext = createContext<ShowConfirmation>(() => {
  throw new Error('useConfirmation must be called inside ConfirmationHost');
});

/** Returns a function that opens a dialog. Any of its buttons closes it. */
export function useConfirmation(): ShowConfirmation {
  return useContext(ConfirmationContext);
}

export function ConfirmationHost({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null);

  function runAction(action: DialogAction): void {
    setConfirmation(null);
    action.onPress();
  }

  return (
    <ConfirmationContext value={setConfirmation}>
      {children}
      {confirmation && (
        <Dialog
          {...confirmation}
          actions={confirmation.actions.map(action => ({
            ...action,
            onPress: () => runAction(action),
          }))}
          onCancel={() => setConfirmation(null)}
        />
      )}
    </ConfirmationContext>
  );
}
