import {Button} from '../Button';
import {ButtonRow} from '../ButtonRow';
import {Text} from '../Text';
import {Dialog} from './Dialog';
import {requestOverlayResult} from './requestOverlayResult';

interface ConfirmOptions {
  title: string;
  message: string;
  cancelLabel?: string;
  confirmLabel: string;
  isDestructive?: boolean;
}

/** Asks a question in a dialog. Resolves to true when the user confirms. */
export function confirmAction({
  title,
  message,
  cancelLabel = 'Cancel',
  confirmLabel,
  isDestructive,
}: ConfirmOptions): Promise<boolean> {
  return requestOverlayResult<boolean>(closeWith => (
    <Dialog
      title={title}
      onClose={() => closeWith(false)}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={cancelLabel}
            onPress={() => closeWith(false)}
          />
          <Button
            variant={isDestructive ? 'destructive' : 'primary'}
            label={confirmLabel}
            onPress={() => closeWith(true)}
          />
        </ButtonRow>
      }>
      <Text>{message}</Text>
    </Dialog>
  ));
}
