import type { ReactElement } from 'react';

import { Button, type ButtonProps } from './Button';
import { useConfirmation, type ConfirmOptions } from './ConfirmDialog';

interface ConfirmButtonProps extends Omit<ButtonProps, 'onPress'> {
  confirmation: ConfirmOptions;
  onConfirm: () => void;
}

/** A button that asks before it acts. */
export function ConfirmButton({
  confirmation,
  onConfirm,
  ...buttonProps
}: ConfirmButtonProps): ReactElement {
  const requestConfirmation = useConfirmation();

  async function confirmAction(): Promise<void> {
    if (await requestConfirmation(confirmation)) onConfirm();
  }

  return <Button {...buttonProps} onPress={confirmAction} />;
}
