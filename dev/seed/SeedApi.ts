import {DAY_MS} from '@inkleaf/server/core/clock';
import type {DevServer} from '../server/createDevServer';

type HttpMethod = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

/** Calls the HTTP API in process, so that the seed is complete before the server listens. */
export class SeedApi {
  constructor(
    private readonly server: DevServer,
    private readonly token?: string,
  ) {}

  /** Sends `body` as JSON, or as multipart if it is `FormData`. Throws unless the call succeeds. */
  async sendRequest<Result>(
    method: HttpMethod,
    url: string,
    body?: object,
  ): Promise<Result> {
    const response = await this.server.httpServer.inject({
      method,
      url,
      body,
      headers: this.token ? {authorization: `Bearer ${this.token}`} : {},
    });
    if (response.statusCode >= 400) {
      throw new Error(
        `${method} ${url} returned ${response.statusCode}: ${response.body}`,
      );
    }
    return JSON.parse(response.body || 'null');
  }

  /** Runs `sendRequests` with the server's clock set back by `ageInDays`. */
  async backdateRequests<Result>(
    ageInDays: number,
    sendRequests: () => Promise<Result>,
  ): Promise<Result> {
    this.server.clock.advanceBy(-ageInDays * DAY_MS);
    try {
      return await sendRequests();
    } finally {
      this.server.clock.advanceBy(ageInDays * DAY_MS);
    }
  }
}
