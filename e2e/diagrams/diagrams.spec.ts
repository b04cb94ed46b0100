import AxeBuilder from '@axe-core/playwright';
import {isDiagramBlock} from '@inkleaf/diagram/fields';
import {readFlowchart} from '@inkleaf/diagram/flowchart/flowchart';
import {createChartFields} from '@inkleaf/diagram/testing/charts';
import {readFile} from 'node:fs/promises';
import {chooseMenuItem, getButton, NotePage} from '../library/pages';
import {expect, test} from '../support/fixtures';
import {composeWithEnter} from '../support/ime';
import {DiagramPage} from './DiagramPage';

const BLOCKS = [
  {id: 'intro', type: 'paragraph', fields: {text: 'Intro'}},
  {
    id: 'chart',
    type: 'flowchart',
    fields: createChartFields({Draft: [0, 0], Publish: [200, 0]}, [
      ['Draft', 'Publish', '<b>同意'],
    ]),
  },
  {
    id: 'map',
    type: 'mindmap',
    fields: {
      'node:root': {},
      'label:root': 'Trip',
      'node:a': {parentId: 'root', order: 0, collapsed: true},
      'label:a': 'Food',
      'node:b': {parentId: 'a', order: 0},
      'label:b': 'Ramen',
    },
  },
];

async function readStoredEdges(user, noteId: string) {
  const {blocks} = await user.api.get(`/notes/${noteId}`);
  const {nodes, edges} = readFlowchart(
    blocks.find(isDiagramBlock)?.fields ?? {},
  );
  const getLabel = nodeId => nodes.find(({id}) => id === nodeId)!.label;
  return edges
    .map(({from, to, label}) => `${getLabel(from)} -${label}> ${getLabel(to)}`)
    .sort();
}

test('draws a flowchart that a second device follows live @phone', async ({
  createUser,
  openDevice,
  hasTouch,
}) => {
  const user = await createUser();
  const {id} = await user.createNote({title: 'Q1/Q2'});
  const page = await openDevice(user, `/app/notes/${id}`);
  const chart = new DiagramPage(page, 'Flowchart', hasTouch);
  const remoteChart = new DiagramPage(
    await openDevice(user, `/app/notes/${id}`),
    'Flowchart',
  );
  await chart.insertDiagram();
  await remoteChart.openDiagram();

  await test.step('add and connect', async () => {
    await chart.pressButton('Add the first shape');
    await chart.typeLabel('Draft');
    await chart.pressButton('Add decision');
    await chart.typeLabel('Agreed?');
    const decision = await chart.measureShape('Agreed?');
    await chart.dragPointer(
      decision.rightHandle,
      await chart.measureShape('Draft'),
    );
    await expect(getButton(chart.root, 'Reverse arrow')).toBeVisible();
    await page.keyboard.type('No\n');
    await chart.tapPoint(decision);
    await expect(chart.root.getByText('Selected Agreed?')).toBeAttached();
    await chart.dragPointer(decision.bottomHandle, {
      x: decision.x + 12,
      y: decision.y + 130,
    });
    await chart.typeLabel('发布');
    expect((await chart.measureShape('发布')).x).toBeCloseTo(decision.x, 0);
    await expect(remoteChart.getLabel('发布')).toBeVisible();
    await expect
      .poll(() => readStoredEdges(user, id))
      .toEqual(['Agreed? -> 发布', 'Agreed? -No> Draft', 'Draft -> Agreed?']);
  });

  await test.step('drag, colour, delete, undo and arrange', async () => {
    const start = await chart.measureShape('发布');
    await chart.dragPointer(start, {x: start.x - 83, y: start.y});
    await expect
      .poll(async () => (await chart.measureShape('发布')).x)
      .toBeCloseTo(start.x - 80, 0);
    await chart.pressButton('Shape and colour');
    await page.getByRole('radio', {name: 'Green'}).click();
    await page.keyboard.press('Escape');
    await chart.pressButton('Delete');
    await expect(remoteChart.getLabel('发布')).toBeHidden();
    await chart.pressButton('Undo');
    await expect(remoteChart.getShape('发布')).toHaveAttribute(
      'stroke',
      '#00796B',
    );
    await chart.pressButton('Arrange');
    await chooseMenuItem(page, 'Left to right');
    await expect
      .poll(
        async () =>
          (await chart.measureShape('发布')).y -
          (await chart.measureShape('Draft')).y,
      )
      .toBeCloseTo(0, 0);
  });

  await test.step('pan, zoom and fit', async () => {
    const fitted = await chart.measureShape('Agreed?');
    const background = {x: fitted.x, y: fitted.y + 100};
    await chart.dragPointer(background, {x: fitted.x, y: fitted.y + 200});
    await expect
      .poll(async () => (await chart.measureShape('Agreed?')).y)
      .toBeGreaterThan(fitted.y + 50);
    await chart.zoomIn(fitted);
    await expect
      .poll(async () => (await chart.measureShape('Agreed?')).width)
      .toBeGreaterThan(fitted.width * 1.1);
    await chart.pressButton('Fit to screen');
    await expect.poll(() => chart.measureShape('Agreed?')).toEqual(fitted);
  });

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    chart.pressButton('Save as SVG'),
  ]);
  expect(download.suggestedFilename()).toBe('Q1 Q2 flowchart.svg');
  expect(await readFile(await download.path(), 'utf8')).toMatch(
    /^<svg .*>发布</,
  );
  await page.goBack();
  await expect(chart.root).toBeHidden();
  await expect(page.getByRole('img', {name: 'Flowchart'})).toHaveAttribute(
    'src',
    /Agreed/,
  );
});

test('builds a mind map and a flowchart by keyboard @extended', async ({
  createUser,
  openDevice,
}) => {
  const user = await createUser();
  const {id} = await user.createNote({blocks: BLOCKS.slice(0, 2)});
  const page = await openDevice(user, `/app/library?noteId=${id}`);
  const {keyboard} = page;

  const chart = new DiagramPage(page, 'Flowchart');
  await chart.openDiagram();
  await expect(chart.canvas).toBeFocused();
  await keyboard.type('\n2');
  await chart.typeLabel('Review');
  await keyboard.press('>');
  await page.getByRole('menuitem', {name: 'Publish'}).press('Enter');
  await expect
    .poll(() => readStoredEdges(user, id))
    .toEqual([
      'Draft -<b>同意> Publish',
      'Draft -> Review',
      'Review -> Publish',
    ]);
  expect(
    (
      await new AxeBuilder({page})
        .include('[role=dialog]')
        .withTags(['wcag2a', 'wcag2aa'])
        .analyze()
    ).violations,
  ).toEqual([]);
  await keyboard.down('Shift');
  for (const label of ['Draft', 'Review']) {
    await chart.tapPoint(await chart.measureShape(label));
  }
  await keyboard.up('Shift');
  await expect(chart.root.getByText('2 shapes selected')).toBeVisible();
  await keyboard.press('Escape');
  await keyboard.press('Escape');
  await expect(new NotePage(page).body).toBeFocused();

  const map = new DiagramPage(page, 'Mind map');
  const readOutline = ({topicFields}: DiagramPage) =>
    topicFields.evaluateAll(fields =>
      fields
        .map(field => `${field.ariaLabel.replace(/\D/g, '')}${field.value}`)
        .join(' '),
    );
  await map.insertDiagram();
  await expect(map.topicFields).toBeFocused();
  await keyboard.type('Trip\nFood\nRamen');
  await keyboard.press('Tab');
  await keyboard.type('\nTea\nSights');
  await keyboard.press('Shift+Tab');
  await keyboard.press('Shift+Tab');
  await keyboard.press('Alt+ArrowUp');
  await keyboard.type('!\n');
  await keyboard.press('Backspace');
  await keyboard.press('Backspace');
  await expect
    .poll(() => readOutline(map))
    .toBe('Trip 1Sights 1Food 2Ramen 2Tea');

  await test.step('E1: the Enter that ends a composition adds no topic', async () => {
    await keyboard.press('Tab');
    await composeWithEnter(page, 'かいぎ', '会議');
    await expect
      .poll(() => readOutline(map))
      .toBe('Trip 1Sights 2会議 1Food 2Ramen 2Tea');
    await expect(map.topicFields.nth(2)).toBeFocused();
  });

  const remoteMap = new DiagramPage(
    await openDevice(user, page.url()),
    'Mind map',
  );
  await expect(remoteMap.getLabel('会議')).toBeVisible();
  const tea = await remoteMap.measureShape('Tea');
  await remoteMap.tapPoint(tea);
  await remoteMap.dragPointer(
    await remoteMap.measureShape('Tea'),
    await remoteMap.measureShape('Trip'),
  );
  await expect
    .poll(() => readOutline(map))
    .toBe('Trip 1Sights 2会議 1Food 2Ramen 1Tea');
  await keyboard.press('ControlOrMeta+z');
  await keyboard.press('ControlOrMeta+z');
  await expect
    .poll(() => readOutline(remoteMap))
    .toBe('Trip 1Sights 1Food 2Ramen 1Tea');

  await page.reload();
  await expect(map.getLabel('Ramen')).toBeVisible();
  await map.pressButton('Back');
  await expect(map.root).toBeHidden();
  await expect(page.getByRole('img', {name: 'Mind map'})).toHaveAttribute(
    'src',
    /Ramen/,
  );
});

test('keeps diagrams through copy and paste and the Markdown toggle @extended', async ({
  createUser,
  openDevice,
}) => {
  const user = await createUser();
  const {id} = await user.createNote({
    blocks: [...BLOCKS, {id: 'end', type: 'paragraph', fields: {text: 'End'}}],
  });
  const page = await openDevice(user, `/app/notes/${id}`);
  const note = new NotePage(page);
  const pictures = note.body.locator('img[src*="Publish"], img[src*="Food"]');
  await note.body.getByText('End').click();
  for (const key of ['a', 'x', 'v', 'v']) {
    await page.keyboard.press(`ControlOrMeta+${key}`);
  }
  await expect(pictures).toHaveCount(4);

  await note.setFormat('Markdown');
  await expect(pictures).toHaveCount(4);
  await note.root.getByRole('button', {name: /preview/i}).click();
  await expect(note.preview.getByText('<b>同意')).toHaveCount(2);
  await expect(note.preview.getByText('Food')).toHaveCount(2);
  await note.setFormat('Rich');
  await expect(pictures).toHaveCount(4);
  await note.expectStatus('Saved');
  const {blocks} = await user.api.get(`/notes/${id}`);
  expect(blocks.filter(isDiagramBlock).map(block => block.fields)).toEqual(
    [1, 2, 1, 2].map(index => BLOCKS[index].fields),
  );
});

test('shows diagrams to a reader and on the public page @extended', async ({
  createUser,
  openDevice,
  page,
}) => {
  const [owner, reader] = await Promise.all([createUser(), createUser()]);
  const {id} = await owner.createNote({blocks: BLOCKS});
  await owner.api.post(`/notes/${id}/shares`, {
    email: reader.email,
    role: 'reader',
  });
  const {publicLink} = await owner.api.put(`/notes/${id}/public-link`);
  await page.goto(`/p/${publicLink}`);
  await expect(
    page.getByRole('figure', {name: 'Flowchart'}).getByText('<b>同意'),
  ).toBeVisible();
  await page.emulateMedia({colorScheme: 'dark'});
  await expect(
    page.getByRole('figure', {name: 'Mind map'}).getByText('Food'),
  ).toHaveCSS('fill', 'rgb(242, 242, 242)');

  const readerPage = await openDevice(reader, `/app/notes/${id}`);
  const chart = new DiagramPage(readerPage, 'Flowchart');
  await chart.openDiagram();
  await expect(chart.root.getByText('View only')).toBeVisible();
  const draft = await chart.measureShape('Draft');
  await chart.dragPointer(draft, {x: draft.x, y: draft.y + 120});
  expect((await chart.measureShape('Publish')).y).toBeGreaterThan(draft.y + 50);
  await expect(getButton(chart.root, 'Add process')).toBeHidden();
  await chart.pressButton('Back');

  const map = new DiagramPage(readerPage, 'Mind map');
  await map.openDiagram();
  await map.pressButton('Expand Food');
  await expect(map.getLabel('Ramen')).toBeVisible();
  await expect(map.topicFields.first()).not.toBeEditable();
});

test('opens a diagram that is inserted while the editor is loading', async ({
  createUser,
  openDevice,
}) => {
  const user = await createUser();
  const {id} = await user.createNote();
  const page = await openDevice(user, '/app/settings');
  let releaseEditor!: () => void;
  const editorReleased = new Promise<void>(
    resolve => (releaseEditor = resolve),
  );
  await page.route('**/mountEditor-*.js', route =>
    editorReleased.then(() => route.continue()),
  );
  await page.goto(`/app/notes/${id}`, {waitUntil: 'commit'});
  const chart = new DiagramPage(page, 'Flowchart');
  await chart.insertDiagram();
  await expect(page.locator('.ProseMirror')).toHaveCount(0);
  releaseEditor();
  await expect(chart.root).toBeVisible();
});
