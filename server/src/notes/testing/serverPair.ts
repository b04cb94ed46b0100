import {useTestServer, type TestServer} from '../../testing/testServer';

/** Two servers on one database for the enclosing suite. They share nothing else, like two processes. */
export function useServerPair(): [TestServer, TestServer] {
  const server = useTestServer();
  const otherServer = useTestServer({
    get databaseUrl() {
      return server.databaseUrl;
    },
  });
  return [server, otherServer];
}

/** Returns `user` with its requests directed to `server`. */
export function connectUser<User extends {token: string}>(
  server: TestServer,
  user: User,
) {
  return {
    ...user,
    request: (method: string, path: string, body?: unknown) =>
      server.request(method, path, {token: user.token, body}),
  };
}
