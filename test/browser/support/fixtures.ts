import { mkdtempDisposable } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import {
  test as baseTest,
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
} from '@playwright/test';

import { moveDevClock } from '@/dev/standIns/clock';
import { buildLaunchOptions } from '@/test/browser/support/chromium';
import { emulateNetworkState } from '@/test/browser/support/connection';
import { FakeCamera } from '@/test/browser/support/fakeCamera';
import { PageMonitor } from '@/test/browser/support/pageMonitor';
import { storeSession } from '@/test/browser/support/signIn';
import { type Account, createMember, type Member, type MemberOptions } from '@/test/support/account';

interface PageOptions {
  /** The route that the page opens. Defaults to "/". */
  route?: string;
  /** Defaults to "denied". */
  camera?: 'granted' | 'denied';
  /** Overrides the viewport, locale or time zone of playwright.config.ts. */
  device?: BrowserContextOptions;
}

export interface BrowserMember extends Member {
  page: Page;
}

interface TestFixtures {
  pageMonitor: PageMonitor;
  /** Opens the app on a device of its own, signed in to `account`. */
  openPage: (account: Account, options?: PageOptions) => Promise<Page>;
  /** Creates a member and opens the app as that member. */
  openMember: (options?: MemberOptions & PageOptions) => Promise<BrowserMember>;
  /** Moves the functions' clock forward until the test ends. The pages' clocks do not move. */
  advanceClock: (durationMs: number) => Promise<void>;
}

async function prepareContext(context: BrowserContext, pageMonitor: PageMonitor): Promise<void> {
  await pageMonitor.watchContext(context);
  await emulateNetworkState(context);
}

export { expect };

export const test = baseTest.extend<TestFixtures, { fakeCamera: FakeCamera }>({
  fakeCamera: [
    async ({}, provide) => {
      const directory = await mkdtempDisposable(path.join(tmpdir(), 'valisa-camera-'));
      const fakeCamera = new FakeCamera(path.join(directory.path, 'frame.y4m'));
      await fakeCamera.clearImage();
      await provide(fakeCamera);
      await directory.remove();
    },
    { scope: 'worker' },
  ],

  launchOptions: [
    ({ fakeCamera }, provide) => provide(buildLaunchOptions(fakeCamera.chromiumArgs)),
    { scope: 'worker' },
  ],

  pageMonitor: async ({}, provide) => {
    const pageMonitor = new PageMonitor();
    await provide(pageMonitor);
    expect(pageMonitor.listUnexpectedErrors(), 'errors in the browser').toEqual([]);
  },

  // The built-in `page` fixture belongs to this context, and is signed out.
  context: async ({ context, pageMonitor }, provide) => {
    await prepareContext(context, pageMonitor);
    await provide(context);
  },

  openPage: async ({ browser, pageMonitor, fakeCamera }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async (account, { route = '/', camera = 'denied', device } = {}) => {
      const context = await browser.newContext(device);
      contexts.push(context);
      await context.grantPermissions(camera === 'granted' ? ['camera'] : []);
      await prepareContext(context, pageMonitor);
      const page = await context.newPage();
      await storeSession(page, account);
      await page.goto(route);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    await fakeCamera.clearImage();
  },

  openMember: ({ openPage }, provide) =>
    provide(async ({ route, camera, device, ...memberOptions } = {}) => {
      const member = await createMember(memberOptions);
      return { ...member, page: await openPage(member, { route, camera, device }) };
    }),

  advanceClock: async ({}, provide) => {
    let totalDurationMs = 0;
    await provide(async (durationMs) => {
      await moveDevClock(durationMs);
      totalDurationMs += durationMs;
    });
    await moveDevClock(-totalDurationMs);
  },
});
