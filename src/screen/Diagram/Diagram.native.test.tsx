import {findDiagramBlock} from '@inkleaf/diagram/fields';
import {readFlowchart} from '@inkleaf/diagram/flowchart/flowchart';
import {MAX_LABEL_LENGTH} from '@inkleaf/diagram/limits';
import {readMindMap} from '@inkleaf/diagram/mindMap/mindMap';
import {createGridFields} from '@inkleaf/diagram/testing/charts';
import {getBlocks} from '@inkleaf/model/merge/noteState';
import {saveDocuments} from '@react-native-documents/picker';
import {
  act,
  fireEventAsync,
  screen,
  userEvent,
  waitFor,
  within,
} from '@testing-library/react-native';
import {Modal} from 'react-native';
import {createGestureController} from 'react-native-gesture-handler/jest-utils';
import {Path, Text as SvgText} from 'react-native-svg';
import {emitEditorEvent, getEditorMessages} from '../../testing/editorBridge';
import {renderNote} from '../Note/testing/renderNote';

const pressButton = async (name: string) =>
  userEvent.press(await screen.findByLabelText(name));
const getDrawnLabels = () =>
  screen
    .UNSAFE_queryAllByType(SvgText)
    .map(text => text.props.children)
    .sort();

async function renderDiagram(type, fields = {}) {
  const device = await renderNote({
    note: {blocks: [{id: 'diagram', type, fields}]},
    query: 'panel=diagram&itemId=diagram',
  });
  const getStoredFields = () =>
    findDiagramBlock(
      getBlocks(device.server.database.listEntities('notes')[0].state),
      'diagram',
    ).fields;
  return {...device, getStoredFields};
}

async function layOutCanvas(width = 370, height = 600) {
  await fireEventAsync(await screen.findByLabelText(/canvas$/), 'layout', {
    nativeEvent: {layout: {width, height}},
  });
}

it('inserts a flowchart, opens it and shows its picture after Back', async () => {
  await renderNote();
  await emitEditorEvent({type: 'ready'});
  await pressButton('Insert component');
  await pressButton('Flowchart');
  const [block] = await waitFor(
    () =>
      getEditorMessages().find(({command}) => command?.name === 'insertBlocks')
        .command.blocks,
  );
  await emitEditorEvent({
    type: 'change',
    ops: [{type: 'insertBlock', afterBlockId: null, block}],
  });
  const requestId = await waitFor(
    () => getEditorMessages().findLast(({type}) => type === 'flush').requestId,
  );
  await emitEditorEvent({type: 'flushed', requestId});

  await pressButton('Add the first shape');
  await fireEventAsync.changeText(screen.getByLabelText('Label'), 'Draft');
  await userEvent.press(
    within(screen.UNSAFE_getByType(Modal)).getByLabelText('Back'),
  );

  await waitFor(() =>
    expect(
      getEditorMessages().findLast(({type}) => type === 'updateAnnotations')
        .annotations[block.id].embed.imageUrl,
    ).toContain('Draft'),
  );
});

it('edits a flowchart, saves it as SVG and becomes view-only after a 403', async () => {
  const {server, noteId, getStoredFields} = await renderDiagram(
    'flowchart',
    createGridFields(1),
  );
  await layOutCanvas();
  await pressButton('Select next');
  await pressButton('Add decision');
  await fireEventAsync.changeText(screen.getByLabelText('Label'), '同意？');
  await fireEventAsync.changeText(
    screen.getByLabelText('Label'),
    'x'.repeat(MAX_LABEL_LENGTH + 1),
  );
  await screen.findByText('A label can have at most 500 characters.');

  expect(getDrawnLabels()).toEqual(['Step0', '同意？']);
  await waitFor(() =>
    expect(Object.values(getStoredFields())).toContain('同意？'),
  );
  expect(readFlowchart(getStoredFields()).edges).toMatchObject([
    {from: 'Step0'},
  ]);

  await pressButton('Save as SVG');
  await waitFor(() =>
    expect(saveDocuments).toHaveBeenCalledWith(
      expect.objectContaining({fileName: 'Plan flowchart.svg'}),
    ),
  );

  server.readOnlyNoteIds.add(noteId);
  await pressButton('Add process');
  await screen.findByText('View only');
  expect(screen.queryByLabelText('Add process')).toBeNull();
});

it('builds a mind map in the outline and draws it', async () => {
  const {getStoredFields} = await renderDiagram('mindmap');
  await userEvent.type(await screen.findByLabelText('Central topic'), 'Trip', {
    submitEditing: true,
  });
  await userEvent.type(screen.getByLabelText('Topic, level 1'), 'Food', {
    submitEditing: true,
  });
  await pressButton('Indent');
  await userEvent.type(screen.getByLabelText('Topic, level 2'), 'Tea');
  await fireEventAsync.changeText(
    screen.getByLabelText('Topic, level 2'),
    'Tea\n- Rice',
  );
  await waitFor(() =>
    expect(readMindMap(getStoredFields()).root).toMatchObject({
      label: 'Trip',
      children: [{label: 'Food', children: [{label: 'Tea'}, {label: 'Rice'}]}],
    }),
  );

  await pressButton('Collapse Food');
  await pressButton('Map');
  await layOutCanvas();
  expect(getDrawnLabels()).toEqual(['2', 'Food', 'Trip']);
});

it('renders no untouched node while one of 300 is dragged and dropped', async () => {
  const fields = createGridFields(300);
  const {getStoredFields} = await renderDiagram('flowchart', fields);
  // At this size the chart is centred at scale 1, which puts Step150 near (2600, 1500).
  await layOutCanvas(5000, 3000);
  expect(getDrawnLabels()).toHaveLength(300);
  const renderText = jest.spyOn(SvgText.prototype, 'render');
  const renderPath = jest.spyOn(Path.prototype, 'render');

  const start = {x: 2600, y: 1500};
  const pan = createGestureController('canvas-pan');
  await act(async () => {
    pan.begin(start);
    pan.activate(start);
  });
  for (const offset of [20, 30, 40]) {
    renderPath.mockClear();
    await act(async () => pan.update({...start, x: start.x - offset}));
    // The node, its outline, one guide, and a line and an arrowhead for each of its three edges.
    expect(renderPath.mock.calls.length).toBeLessThanOrEqual(9);
  }
  expect(getStoredFields()).toEqual(fields);
  await act(async () => pan.end({...start, x: start.x - 40}));

  await waitFor(() =>
    expect(getStoredFields()).toEqual({
      ...fields,
      'node:Step150': {shape: 'decision', x: 1960, y: 980},
    }),
  );
  expect(renderText.mock.contexts.map(text => text.props.children)).toEqual(
    Array(4).fill('Step150'),
  );
});
