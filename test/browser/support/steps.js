// What a parent does and sees in many tests.
import { expect } from '@playwright/test';

export const button = (scope, name) => scope.getByRole('button', { name, exact: true });

/** A button whose text begins with `title`. */
export const row = (scope, title) => scope.getByRole('button', { name: new RegExp(`^${title}`) });

export const heading = (scope, name) => scope.getByRole('heading', { name, exact: true });

export const group = (scope, name) => scope.getByRole('group', { name, exact: true });

export const field = (scope, name) => scope.getByRole('textbox', { name, exact: true });

export const sheet = (phone) => phone.getByRole('dialog');

export const tab = (phone, name) => phone.getByRole('tab', { name, exact: true });

export const openTab = (phone, name) => tab(phone, name).click();

export const tile = (phone, name) =>
  button(phone.getByRole('toolbar', { name: 'Quick log' }), name);

export const tapTile = (phone, name) => tile(phone, name).click();

export const logNappy = async (phone, contents = 'Wet') => {
  await tapTile(phone, 'Nappy');
  await button(phone, contents).click();
  await expect(sheet(phone)).toBeHidden();
};

export const logBottle = async (phone, amountMl, time) => {
  await tapTile(phone, 'Bottle');
  await field(phone, 'Amount (ml)').fill(String(amountMl));
  if (time) await field(phone, 'Time').fill(time);
  await button(phone, 'Save').click();
  await expect(sheet(phone)).toBeHidden();
};

export const openFamilyTile = async (phone, title) => {
  await openTab(phone, 'Family');
  await row(phone, title).click();
};

export const timer = group;

export const startFeed = async (phone, side) => {
  await tapTile(phone, 'Breast');
  await row(phone, `Start ${side}`).click();
  await expect(sheet(phone)).toBeHidden();
};

export const saveSheet = async (phone) => {
  await button(phone, 'Save').click();
  await expect(sheet(phone)).toBeHidden();
};

export const switchChild = async (phone, name) => {
  await phone.getByRole('button', { name: 'Switch child' }).click();
  await phone.getByRole('radio', { name }).click();
  await expect(sheet(phone)).toBeHidden();
};

/** The rows in History whose text begins with `type`. */
export const entries = (phone, type) => row(phone, `${type} `);

/** Presses a button that opens the camera or a picker, and hands it the files. */
export const pickFiles = async (phone, label, files) => {
  const chooser = phone.waitForEvent('filechooser');
  await button(phone, label).click();
  await (await chooser).setFiles(files);
};
