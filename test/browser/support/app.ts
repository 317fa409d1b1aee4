import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { en } from '@/src/constants/strings/en/catalog';

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

/** Opens a fresh install and ends on Home. Pass the catalog of the context's locale if it is not English. */
export async function completeOnboarding(page: Page, strings = en) {
  await page.goto('/');
  await pressButton(page, strings.onboarding.welcome.start);
  await pressButton(page, strings.common.continue);
  await pressButton(page, strings.onboarding.goal.skip);
  await expect(page.getByRole('tab', { name: strings.shell.tabs.home })).toBeVisible();
}

/** Fails if axe finds a serious or critical violation on the current screen. */
export async function expectAccessible(page: Page) {
  // A sheet that is still fading in would fail the contrast rule.
  await page.waitForFunction(() => document.getAnimations().every(({ playState }) => playState !== 'running'));
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => ({ id, nodes: nodes.map(({ html, failureSummary }) => `${html} ${failureSummary}`) }));
  expect(seriousViolations).toEqual([]);
}
