import {expect, it} from 'vitest';
import {recordRoutes} from '../testing/recordRoutes';
import {useTestServer} from '../testing/testServer';
import {
  ANYONE,
  createAccessFixture,
  NOTE_READERS,
  SECRET_TEXT,
  type AccessRow,
  type AccessRows,
  type CallerName,
} from './testing/accessTable';

const rowFiles = import.meta.glob<AccessRows>('./testing/accessRows/*.ts', {
  eager: true,
  import: 'default',
});
const rows = Object.values(rowFiles).flatMap(file => Object.entries(file));

const routes = recordRoutes();
const server = useTestServer({environment: {METRICS_TOKEN: 'm'.repeat(32)}});

function getExpectedStatuses(
  {allowed, allowedStatus = 200}: AccessRow,
  callerName: CallerName,
) {
  if (allowed.includes(callerName)) {
    return [allowedStatus];
  }
  return callerName === 'anonymous' ? [401] : [403, 404];
}

it('has one entry in testing/accessRows for every route and socket', () => {
  expect(rows.map(([route]) => route).sort()).toEqual(
    routes.map(({method, url}) => `${method} ${url}`).sort(),
  );
});

it.each(rows)('%s', async (_route, routeRows) => {
  for (const row of [routeRows].flat()) {
    const fixture = await createAccessFixture(server);
    for (const callerName of ANYONE) {
      const {status, body} = await row.sendRequest(
        fixture[callerName],
        fixture,
      );
      expect
        .soft(status, `${callerName}: ${body?.message}`)
        .toBeOneOf(getExpectedStatuses(row, callerName));
      if (!row.publishesNote && !NOTE_READERS.includes(callerName)) {
        expect
          .soft(JSON.stringify(body), callerName)
          .not.toContain(SECRET_TEXT);
      }
    }
  }
});
