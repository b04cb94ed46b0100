import type {EditorCommand} from '@inkleaf/editor/protocol';
import {useState} from 'react';
import {Button} from '../../../components/Button';
import {ButtonRow} from '../../../components/ButtonRow';
import {Form} from '../../../components/form/Form';
import {FormField} from '../../../components/form/FormField';
import {SubmitButton} from '../../../components/form/SubmitButton';
import {IconButton} from '../../../components/IconButton';
import {Dialog} from '../../../components/overlay/Dialog';
import {useCloseWithAction} from '../../../components/overlay/modalDismissal';
import {useNote} from '../NoteContext';
import {linkSchema} from './linkSchema';

interface LinkDialogProps {
  onClose(): void;
}

export function LinkDialog({onClose}: LinkDialogProps) {
  const {editor} = useNote();
  const [currentUrl] = useState(editor.toolbarState.linkUrl);
  const closeWithAction = useCloseWithAction(onClose);
  const closeWithCommand = (command: EditorCommand) =>
    closeWithAction(() => editor.runCommand(command));

  return (
    <Dialog
      title={currentUrl ? 'Edit link' : 'Add link'}
      onClose={() => closeWithCommand({name: 'focus'})}>
      <Form
        initialValues={{url: currentUrl ?? '', text: ''}}
        schema={linkSchema}
        onSubmit={({url, text}) =>
          closeWithCommand({name: 'setLink', url, text: text || undefined})
        }>
        <FormField
          autoFocus
          name="url"
          label="Address"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          placeholder="https://example.com"
          trailing={
            currentUrl ? (
              <IconButton
                icon="open-in-new"
                label="Open link"
                size={20}
                color="primary"
                onPress={() => {
                  onClose();
                  editor.dispatchEvent({type: 'openLink', url: currentUrl});
                }}
              />
            ) : null
          }
        />
        <FormField
          name="text"
          label="Text to show"
          hint="Leave it empty to keep the selected text."
        />
        <ButtonRow>
          {currentUrl ? (
            <Button
              variant="secondary"
              label="Remove link"
              onPress={() => closeWithCommand({name: 'setLink', url: null})}
            />
          ) : (
            <Button
              variant="secondary"
              label="Cancel"
              onPress={() => closeWithCommand({name: 'focus'})}
            />
          )}
          <SubmitButton label="Save link" />
        </ButtonRow>
      </Form>
    </Dialog>
  );
}
