import {getNameKey} from '@inkleaf/model/names';
import type {Op} from '@inkleaf/model/ops';
import {canActOnSpace} from '@inkleaf/model/permissions';
import type {SyncClient} from '@inkleaf/sync/types';
import {getSpaceRole} from '../../../components/notes/noteAccess';
import {
  listSpaceTags,
  parseTags,
  tagTextSchema,
} from '../../../components/notes/tags';
import {confirmAction} from '../../../components/overlay/confirmAction';
import type {MenuAction} from '../../../components/overlay/openActionMenu';
import {promptText} from '../../../components/overlay/promptText';
import {formatCount} from '../../../utils/textFormats';
import type {ActionContext} from '../extensions';
import {listScopeNotes, type LibraryScope} from '../libraryScope';

type TagScope = Extract<LibraryScope, {type: 'tag'}>;

/** Replaces the tag of `scope` with `newTags` in each of its notes. */
function replaceTag(client: SyncClient, scope: TagScope, newTags: string[]) {
  return Promise.all(
    listScopeNotes(client.getEntities('notes'), scope).map(note =>
      client.submitOps(note.id, [
        {type: 'removeTag', tag: scope.tag},
        ...newTags.map((tag): Op => ({type: 'addTag', tag})),
      ]),
    ),
  );
}

function promptRenameTag({client, navigation}: ActionContext, scope: TagScope) {
  const {spaceId} = scope;
  promptText({
    title: 'Rename tag',
    label: 'Tag',
    confirmLabel: 'Rename',
    initialValue: scope.tag,
    inputProps: {
      hint: 'Use another tag’s name to merge the two.',
      autoCapitalize: 'none',
    },
    schema: tagTextSchema.test(
      'single',
      'Enter one tag, without commas',
      (text = '') => parseTags(text).length < 2,
    ),
    async onSubmit(text) {
      const otherTags = listSpaceTags(
        client.getEntities('notes'),
        spaceId,
      ).filter(tag => getNameKey(tag) !== getNameKey(scope.tag));
      const newTags = parseTags(text, otherTags);
      await replaceTag(client, scope, newTags);
      navigation.navigate('Library', {spaceId, tag: newTags[0]});
    },
  });
}

async function deleteTag({client, navigation}: ActionContext, scope: TagScope) {
  const noteCount = listScopeNotes(client.getEntities('notes'), scope).length;
  const isConfirmed = await confirmAction({
    title: `Delete the tag “${scope.tag}”?`,
    message: `It is removed from ${formatCount(noteCount, 'note')}. No note is deleted.`,
    confirmLabel: 'Delete tag',
    isDestructive: true,
  });
  if (isConfirmed) {
    await replaceTag(client, scope, []);
    navigation.navigate('Library', {spaceId: scope.spaceId});
  }
}

export function getTagMenuActions(
  context: ActionContext,
  scope: TagScope,
): MenuAction[] {
  // Whoever creates notes in a space may edit the tags of all its notes.
  if (
    !canActOnSpace(getSpaceRole(context.client, scope.spaceId), 'createNote')
  ) {
    return [];
  }
  return [
    {
      label: 'Rename tag',
      icon: 'pencil-outline',
      onPress: () => promptRenameTag(context, scope),
    },
    {
      label: 'Delete tag',
      icon: 'tag-off-outline',
      isDestructive: true,
      onPress: () => deleteTag(context, scope),
    },
  ];
}
