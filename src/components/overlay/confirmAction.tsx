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

/** `dismiss` is the close icon, Back, Escape or the backdrop. */
type Choice = 'confirm' | 'cancel' | 'dismiss';

/** Asks a question whose cancel button is an action of its own. */
export function requestChoice({
  title,
  message,
  cancelLabel = 'Cancel',
  confirmLabel,
  isDestructive,
}: ConfirmOptions): Promise<Choice> {
  return requestOverlayResult<Choice>(closeWith => (
    <Dialog
      title={title}
      onClose={() => closeWith('dismiss')}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={cancelLabel}
            onPress={() => closeWith('cancel')}
          />
          <Button
            variant={isDestructive ? 'destructive' : 'primary'}
            label={confirmLabel}
            onPress={() => closeWith('confirm')}
          />
        </ButtonRow>
      }>
      <Text>{message}</Text>
    </Dialog>
  ));
}

/** Asks a question in a dialog. Resolves to true when the user confirms. */
export async function confirmAction(options: ConfirmOptions): Promise<boolean> {
  return (await requestChoice(options)) === 'confirm';
}
