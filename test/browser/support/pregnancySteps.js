// What an expecting or recovering parent does in many tests.
import { expect } from '@playwright/test';

import { SECOND } from '../../../rules/time/index.js';
import { button, openFamilyTile, openTab } from './steps.js';

export const goBack = (phone) => button(phone, 'Back').click();

/** Text on the screen in front, since the tabs and screens behind it stay in the page. */
export const shown = (phone, text) =>
  phone.getByText(text).and(phone.locator(':not([aria-hidden="true"] *)'));

export const tick = (phone, name) => phone.getByRole('checkbox', { name });

export const timeContraction = async (phone, seconds) => {
  await button(phone, 'Start contraction').click();
  await expect(button(phone, 'Stop contraction')).toBeVisible();
  await phone.clock.fastForward(seconds * SECOND);
  await button(phone, 'Stop contraction').click();
  await expect(button(phone, 'Start contraction')).toBeVisible();
};

export const openForYou = async (phone, view = 'Mood') => {
  await openFamilyTile(phone, 'For you');
  await openTab(phone, view);
};
