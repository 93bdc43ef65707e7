// A tour is a tree of stops. `way` leads to a stop: the start of a button's text, a function of the
// phone and the server, or a list of those.
import { expect } from '@playwright/test';

import { button, openTab, row } from '../support/steps.js';

const closing = (label) => (phone) => button(phone, label).last().click();

/** A screen, from which the tour comes back after the stops `inside` it. */
export const screen = (route, way, ...inside) => ({ route, way, inside, leave: closing('Back') });

export const sheet = (route, way, ...inside) => ({ route, way, inside, leave: closing('Close') });

/** A picker or a question over the current route. */
export const dialog = (name, way) => ({ name, way, inside: [], leave: closing('Cancel') });

/** A route from which the tour goes on. */
export const step = (route, way, ...inside) => ({ route, way, inside });

export const tab = (route, ...inside) => step(route, (phone) => openTab(phone, route), ...inside);

/** Something else on the current route. */
export const view = (name, way, ...inside) => ({ name, way, inside });

export const segment = (name, ...inside) => view(name, (phone) => openTab(phone, name), ...inside);

export const named = (name, stop) => ({ ...stop, name });

export const until = (text) => (phone) => phone.getByText(text).waitFor();

export const allStops = (stops) => stops.flatMap((stop) => [stop, ...allStops(stop.inside)]);

const expectInFront = (phone, route) =>
  expect(phone.getByTestId(`route-${route}`).and(phone.locator(':not([inert])'))).toBeVisible();

/** Taps through `stops`, and awaits `look(title)` at each. */
export const walk = async (stops, { phone, server, look }, currentRoute) => {
  for (const { route = currentRoute, name, way, inside, leave } of stops) {
    for (const move of [way].flat()) {
      await (typeof move === 'string' ? row(phone, move).first().click() : move(phone, server));
    }
    await expectInFront(phone, route);
    await look(name ? `${route}, ${name}` : route);
    await walk(inside, { phone, server, look }, route);
    await leave?.(phone);
    if (leave) await expectInFront(phone, currentRoute);
  }
};
