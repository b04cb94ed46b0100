import {screen, userEvent} from '@testing-library/react-native';
import {useState} from 'react';
import {Button} from '../../components/Button';
import {Text} from '../../components/Text';
import {features} from '../../features';
import {emitEditorEvent, getEditorMessages} from '../../testing/editorBridge';
import {useBlockAnnotations, useEditorEvent, useNote} from './NoteContext';
import {ReplicaNoteGate} from './ReplicaNoteGate';
import {renderNote} from './testing/renderNote';

const ANNOTATIONS = {first: {commentCount: 2}};

function Background() {
  const {route} = useNote();
  useBlockAnnotations(ANNOTATIONS);
  useEditorEvent('blockAction', ({blockId}) =>
    route.setParams({panel: 'sample', itemId: blockId}),
  );
  return null;
}

function Panel() {
  const {note, route} = useNote();
  return <Text>{`${note.title}: ${route.params.itemId}`}</Text>;
}

function Gate(props) {
  const [isUnlocked, setIsUnlocked] = useState(false);
  return isUnlocked ? (
    <ReplicaNoteGate {...props} />
  ) : (
    props.renderPlaceholder(
      <Button label="Unlock" onPress={() => setIsUnlocked(true)} />,
    )
  );
}

features.push({
  loadNoteExtension: async () => ({
    default: {
      order: 0,
      Background,
      panels: {sample: {title: 'Sample', Component: Panel}},
      gate: {matchesNote: note => note.title === 'Plan', Component: Gate},
    },
  }),
});

it('runs an extension behind its gate, with annotations, editor events and a panel', async () => {
  await renderNote();
  const unlockButton = await screen.findByRole('button', {name: 'Unlock'});
  expect(screen.queryByLabelText('Title')).toBeNull();

  await userEvent.press(unlockButton);
  await emitEditorEvent({type: 'ready'});
  expect(getEditorMessages()).toContainEqual({
    type: 'updateAnnotations',
    annotations: ANNOTATIONS,
  });

  await emitEditorEvent({
    type: 'blockAction',
    blockId: 'first',
    action: 'sample',
  });
  expect(await screen.findByText('Plan: first')).toBeOnTheScreen();
});
