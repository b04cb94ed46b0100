import {getNameKey} from '@inkleaf/model/names';
import {useFormikContext} from 'formik';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {object} from 'yup';
import {useSyncClient} from '../../hooks/useSyncClient';
import {spacing} from '../../utils/metrics';
import {Button} from '../Button';
import {ButtonRow} from '../ButtonRow';
import {Chip} from '../Chip';
import {Form} from '../form/Form';
import {FormField} from '../form/FormField';
import {SubmitButton} from '../form/SubmitButton';
import {Dialog} from '../overlay/Dialog';
import {listSpaceTags, parseTags, tagTextSchema} from './tags';

interface TagDialogProps {
  /** The space whose tags are suggested. */
  spaceId: string;
  excludedTags?: readonly string[];
  onSubmit(tags: string[]): unknown;
  onClose(): void;
}

const MAX_SUGGESTION_COUNT = 8;

const tagFormSchema = object({text: tagTextSchema});

function TagSuggestions({tags}: {tags: readonly string[]}) {
  const {values, setValues, submitForm} = useFormikContext<{text: string}>();
  const query = getNameKey(parseTags(values.text).join());
  return (
    <View style={styles.suggestions}>
      {tags
        .filter(tag => getNameKey(tag).includes(query))
        .slice(0, MAX_SUGGESTION_COUNT)
        .map(tag => (
          <Chip
            key={tag}
            label={tag}
            onPress={() => setValues({text: tag}).then(submitForm)}
          />
        ))}
    </View>
  );
}

export function TagDialog({
  spaceId,
  excludedTags = [],
  onSubmit,
  onClose,
}: TagDialogProps) {
  const client = useSyncClient();
  const [spaceTags] = useState(() =>
    listSpaceTags(client.getEntities('notes'), spaceId),
  );
  return (
    <Dialog title="Add tag" onClose={onClose}>
      <Form
        initialValues={{text: ''}}
        schema={tagFormSchema}
        onSubmit={async ({text}) => {
          await onSubmit(parseTags(text, spaceTags));
          onClose();
        }}>
        <FormField
          autoFocus
          name="text"
          label="Tag"
          hint="Separate several tags with commas."
          autoCapitalize="none"
        />
        <TagSuggestions
          tags={spaceTags.filter(tag => !excludedTags.includes(tag))}
        />
        <ButtonRow>
          <Button variant="secondary" label="Cancel" onPress={onClose} />
          <SubmitButton label="Add" />
        </ButtonRow>
      </Form>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  suggestions: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
});
