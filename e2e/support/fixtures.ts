import AxeBuilder from '@axe-core/playwright';
import { test as baseTest, expect } from '@playwright/test';
import { SESSION_KEY } from '../../src/api/sessionStore';
import { setLanguage } from '../../src/i18n';
import { captureVariants, waitUntilStable } from './screenshots';

export { expect };

const EXPECTED_CONSOLE_ERRORS = [
  // Chromium logs each refused or failed request, which offline flows cause on purpose.
  /^Failed to load resource/,
  // victory-native gives every shape this React Native prop, which the DOM lacks.
  /^React does not recognize .* accessibilityHint /,
];

export async function createServerShop(options = {}) {
  const response = await fetch(`${process.env.TEST_SERVER_URL}/dev/shops`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(options),
  });
  return response.json();
}

export async function readMailedCode(recipient) {
  const response = await fetch(
    `${process.env.TEST_SERVER_URL}/dev/mail?recipient=${encodeURIComponent(recipient)}`,
  );
  return (await response.json()).text.match(/\d{6}/)[0];
}

/** Drives the app in one browser page, as one phone. */
function createApp(page) {
  const serverRequests = `**:${new URL(process.env.TEST_SERVER_URL).port}/**`;
  const getVisible = (locator) => locator.filter({ visible: true }).last();
  const app = {
    page,
    /** Opens the app signed out, or signed in as `session`. */
    open: async (session?) => {
      if (session) {
        await page.addInitScript(
          ([key, value]) => (localStorage[key] ??= value),
          [SESSION_KEY, JSON.stringify(session)],
        );
      }
      await page.goto(process.env.TEST_APP_URL);
      await page
        .getByRole(session?.account.membership ? 'tablist' : 'heading')
        .first()
        .waitFor({ timeout: 60_000 });
    },
    getText: (text) => getVisible(page.getByText(text, { exact: true })),
    pressControl: (name, role = 'button') =>
      getVisible(page.getByRole(role, { name, exact: true })).click(),
    pressText: (text) => app.getText(text).click(),
    enterText: (label, text) => getVisible(page.getByLabel(label, { exact: true })).fill(text),
    disconnect: () => page.route(serverRequests, (route) => route.abort()),
    reconnect: async () => {
      await page.unroute(serverRequests);
      await page.evaluate(() => dispatchEvent(new Event('online')));
    },
    checkAccessibility: async () => {
      await waitUntilStable(page);
      const { violations } = await new AxeBuilder({ page })
        // The app has no frames, so axe needs no second page.
        .setLegacyMode()
        .withTags(['wcag2a', 'wcag2aa', 'wcag21aa'])
        // It asks for keyboard scrolling, which a phone does not have.
        .disableRules(['scrollable-region-focusable'])
        .analyze();
      expect(
        violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`)),
      ).toEqual([]);
    },
    captureScreen: (name, options?) => captureVariants(page, name, options),
  };
  return app;
}

/** `app` is one phone, and `createPhone` gives further ones. A console error fails the test. */
export const test = baseTest.extend({
  createPhone: async ({ browser, locale }, provideFixture) => {
    await setLanguage(locale);
    const errorMessages = [];
    const pages = [];
    await provideFixture(async () => {
      const page = await (await browser.newContext()).newPage();
      pages.push(page);
      page.on('pageerror', (error) => errorMessages.push(error.message));
      page.on('console', (message) => {
        const isExpected = EXPECTED_CONSOLE_ERRORS.some((pattern) => pattern.test(message.text()));
        if (message.type() === 'error' && !isExpected) errorMessages.push(message.text());
      });
      return createApp(page);
    });
    await Promise.all(pages.map((page) => page.context().close()));
    expect(errorMessages).toEqual([]);
  },
  app: async ({ createPhone }, provideFixture) => provideFixture(await createPhone()),
});
