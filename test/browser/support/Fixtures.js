import { test as baseTest, expect } from '@playwright/test';
import { openApp } from './DeviceActions';

const isExternalUrl = url => {
  const { protocol, hostname } = new URL(url);
  return /^(http|ws)s?:$/.test(protocol) && hostname !== 'localhost';
};

const recordViolations = (context, violations) => {
  const recordRequest = request => {
    if (isExternalUrl(request.url())) {
      violations.push(`Request outside localhost: ${request.url()}`);
    }
  };
  context.on('request', recordRequest);
  context.on('page', page => page.on('websocket', recordRequest));
  context.on('weberror', webError => {
    const error = webError.error();
    violations.push(`Page error: ${error.stack || error.message}`);
  });
};

/** Fails on a page error or an external request in any of a test's contexts. */
export const test = baseTest.extend({
  // Playwright requires a destructuring pattern as the first parameter.
  // eslint-disable-next-line no-empty-pattern
  violations: async ({}, provide) => {
    const violations = [];
    await provide(violations);
    expect(violations).toEqual([]);
  },

  context: async ({ context, violations }, provide) => {
    recordViolations(context, violations);
    await provide(context);
  },

  /** `openPhone(contextOptions)` resolves the app in a profile of its own. */
  openPhone: async ({ browser, violations }, provide) => {
    const contexts = [];
    await provide(async contextOptions => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      recordViolations(context, violations);
      const page = await context.newPage();
      await openApp(page);
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
  },
});
