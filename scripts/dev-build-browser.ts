import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { type BrowserContextOptions, chromium, type Page } from '@playwright/test';
import sirv from 'sirv';

import { chromiumOptions } from './chromium';

/** A Wednesday, during the samples' working hours. */
export const SAMPLE_TIME = '2027-03-10T14:20:00Z';

/** Offsets `Date` but leaves the timers real, unlike Playwright's clock. */
function createClockScript(time: string): string {
  return `{
    const RealDate = Date;
    const offset = RealDate.parse('${time}') - ${Date.now()};
    globalThis.Date = class extends RealDate {
      constructor(...values) { super(...(values.length ? values : [RealDate.now() + offset])); }
      static now() { return RealDate.now() + offset; }
    };
  }`;
}

/** Serves dev/dist on loopback and launches Chromium. */
export async function launchDevBuild() {
  const server = createServer(sirv('dev/dist', { single: true }));
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  const baseURL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const browser = await chromium.launch(chromiumOptions());

  return {
    browserVersion: browser.version(),
    /** Opens a phone-sized page with empty storage, whose clock starts at `time`. */
    async createPage({
      time = SAMPLE_TIME,
      ...options
    }: BrowserContextOptions & { time?: string } = {}): Promise<Page> {
      const page = await browser.newPage({
        baseURL,
        viewport: { width: 390, height: 844 },
        locale: 'en-US',
        timezoneId: 'UTC',
        ...options,
      });
      await page.addInitScript(createClockScript(time));
      return page;
    },
    async closeAll(): Promise<void> {
      await browser.close();
      server.close();
    },
  };
}
