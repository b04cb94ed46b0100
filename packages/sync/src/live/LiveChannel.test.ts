import {expect, it} from 'vitest';
import {
  createTextOp,
  getConflictTexts,
  getServerTexts,
  getTexts,
  startDevicePair,
  waitFor,
} from '../testing/TestDevice';

async function openSessions({first, second, noteId}) {
  const sessions = await Promise.all(
    [first, second].map(({client}) => client.openNote(noteId)),
  );
  await waitFor(() =>
    sessions.forEach(session => expect(session.getPeers()).toHaveLength(1)),
  );
  return sessions;
}

it('sends a keystroke as a splice, and the whole text when a concurrent edit precedes it', async () => {
  const pair = await startDevicePair(['gate']);
  const {server, noteId} = pair;
  const sessions = await openSessions(pair);
  sessions[0].submitOps([createTextOp('b0', 'gate 1')]);
  sessions[1].submitOps([createTextOp('b0', 'a gate')]);

  await waitFor(() =>
    sessions.forEach(session =>
      expect(getTexts(session.getView())).toEqual(['a gate']),
    ),
  );
  expect(getServerTexts(server, noteId)).toEqual(['a gate']);
  expect(getConflictTexts(server)).toEqual(['gate 1']);
  expect(server.database.opLogs.get(noteId)).toMatchObject([
    {op: {type: 'spliceText', text: ' 1'}},
    {op: createTextOp('b0', 'a gate')},
  ]);
});

it('replaces a stored note to which a committed splice does not apply', async () => {
  const pair = await startDevicePair(['gate']);
  const {values} = pair.second.store;
  await waitFor(() => expect(pair.second.getStoredText()).toContain('"b0"'));
  values.forEach((value, key) =>
    values.set(key, value.replaceAll('gate', 'corrupt')),
  );
  await pair.second.restartClient();
  const [writer, reader] = await openSessions(pair);
  expect(getTexts(reader.getView())).toEqual(['corrupt']);

  writer.submitOps([createTextOp('b0', 'gate 1')]);
  await waitFor(() => expect(getTexts(reader.getView())).toEqual(['gate 1']));
});
