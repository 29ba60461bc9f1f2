import { test as base, expect } from '@playwright/test';

import { newPerson, signInAs } from './people';
import { startRealServer } from './real-server';

export { expect };

/** `server` is the real server. `creator` is a new account, with `page` signed in to it. */
export const test = base.extend({
  /** Test files that set another name get another server. */
  serverName: ['shared', { scope: 'worker', option: true }],
  server: [
    async ({ serverName: _ }, provide) => {
      const server = await startRealServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  baseURL: ({ server }, provide) => provide(server.url),
  page: async ({ page }, provide) => {
    const crashes = [];
    page.on('pageerror', (error) => crashes.push(error.stack ?? error.message));
    await provide(page);
    expect(crashes, 'uncaught errors in the page').toEqual([]);
  },
  creator: async ({ server, page }, provide) => {
    const person = await newPerson(server.url);
    await signInAs(page, person);
    await provide(person);
  },
});
