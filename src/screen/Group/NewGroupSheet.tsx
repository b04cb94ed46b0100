import {THEME_NAMES, type Space, type ThemeName} from '@inkleaf/model/entities';
import {createId} from '@inkleaf/model/ids';
import {useField} from 'formik';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {object} from 'yup';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {Form} from '../../components/form/Form';
import {FormField} from '../../components/form/FormField';
import {SubmitButton} from '../../components/form/SubmitButton';
import {useCloseWithAction} from '../../components/overlay/modalDismissal';
import {presentOverlay} from '../../components/overlay/OverlayHost';
import {Sheet} from '../../components/overlay/Sheet';
import {Text} from '../../components/Text';
import {useEntities} from '../../hooks/useEntities';
import {createGroup} from '../../services/groups.api';
import {spacing} from '../../utils/metrics';
import {useAccessMutation} from '../Share/useAccessMutation';
import {groupNameSchema} from './groupNameSchema';
import {ThemePicker} from './ThemePicker';

interface NewGroupSheetProps {
  onCreate(spaceId: string): void;
  onClose(): void;
}

const newGroupSchema = object({name: groupNameSchema});

function ThemeField() {
  const [{value}, , {setValue}] = useField<ThemeName>('theme');
  return (
    <View style={styles.field}>
      <Text variant="label">Theme</Text>
      <ThemePicker value={value} onChange={theme => void setValue(theme)} />
    </View>
  );
}

function NewGroupSheet({onCreate, onClose}: NewGroupSheetProps) {
  // One id for all attempts, so that a retry after a lost response creates no second group.
  const [id] = useState(createId);
  const creation = useAccessMutation(createGroup);
  const closeWithAction = useCloseWithAction(onClose);
  // Cyan is the personal space's theme, also before that space has synced.
  const usedThemes = ['cyan', ...useEntities('spaces').map(({theme}) => theme)];
  const unusedTheme = THEME_NAMES.find(theme => !usedThemes.includes(theme));

  async function submitGroup(values: Pick<Space, 'name' | 'theme'>) {
    await creation.mutateAsync({id, ...values});
    closeWithAction(() => onCreate(id));
  }

  return (
    <Sheet title="New group" onClose={onClose}>
      <Form
        initialValues={{name: '', theme: unusedTheme ?? 'purple'}}
        schema={newGroupSchema}
        onSubmit={submitGroup}>
        <Text color="textSecondary">
          A shared space with its own notes, folders and tasks. You invite
          people next.
        </Text>
        <FormField autoFocus name="name" label="Group name" />
        <ThemeField />
        <ButtonRow>
          <Button variant="secondary" label="Cancel" onPress={onClose} />
          <SubmitButton label="Create group" />
        </ButtonRow>
      </Form>
    </Sheet>
  );
}

export function openNewGroupSheet(onCreate: (spaceId: string) => void): void {
  presentOverlay(close => (
    <NewGroupSheet onCreate={onCreate} onClose={close} />
  ));
}

const styles = StyleSheet.create({field: {gap: spacing.xs}});
