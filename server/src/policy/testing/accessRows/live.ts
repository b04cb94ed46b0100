import {createId} from '@inkleaf/model/ids';
import {createTextOp} from '../../../notes/testing/fixtures';
import {
  NOTE_EDITORS,
  NOTE_READERS,
  sendJoinRequest,
  type AccessRows,
} from '../accessTable';
import {openSocket} from '../../../sockets/testing/TestSocket';

export default {
  'GET /live/:noteId': [
    {
      allowed: NOTE_READERS,
      sendRequest: (caller, {server, noteId}) =>
        sendJoinRequest(server, caller, `/live/${noteId}`),
    },
    {
      allowed: NOTE_EDITORS,
      async sendRequest(caller, {server, noteId}) {
        const socket = await openSocket(server, `/live/${noteId}`, caller);
        const ops = [
          {id: createId(), baseVersion: 0, op: createTextOp('edit')},
        ];
        socket.sendMessage({
          type: 'ops',
          requestId: '1',
          clientId: socket.clientId,
          ops,
        });
        const body = await socket.takeMessage(
          ({type}) => type === 'ack' || type === 'error',
        );
        return {status: body.status ?? 200, body};
      },
    },
  ],
} satisfies AccessRows;
