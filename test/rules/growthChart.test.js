import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { CHART_SPANS, growthChart, growthTrend } from '../../rules/growth/index.js';
import { WEIGHT_G } from '../../rules/records/kinds/growth.js';
import { addDays } from '../../rules/time/index.js';

const BIRTH = '2020-01-01';

const chartOf = (weights, { sex = 'f', daysEarly = 0, unit = 'kg', span } = {}) => {
  const child = { mode: 'baby', sex, birthDate: BIRTH, dueDate: addDays(BIRTH, daysEarly) };
  const measurements = weights.map(([day, weightG], id) => ({
    id,
    date: addDays(BIRTH, day),
    weightG,
  }));
  const trend = growthTrend({ child, measurements, indicator: 'weight' });
  return growthChart({ trend, unit, span, width: 320, height: 300 });
};

test('a girl of median weight at six months lies on the P50 curve', () => {
  const { curves, points } = chartOf([[182, 7300]]);

  assert.deepEqual(
    curves.map(({ percentile }) => percentile),
    [3, 15, 50, 85, 97],
  );
  assert.ok(Math.hypot(points[0].x - curves[2].end.x, points[0].y - curves[2].end.y) < 1.5);
});

test('the value axis has round numbers in the user’s unit', () => {
  const { valueTicks, points } = chartOf([[30, 4536]], { unit: 'lb' });

  assert.equal(valueTicks.find(({ label }) => label === '10').y, points[0].y);
});

test('with an unknown sex the points are drawn without curves', () => {
  const { curves, bands, points } = chartOf([[30, 4200]], { sex: 'unknown' });

  assert.deepEqual([curves.length, bands.length, points.length], [0, 0, 1]);
});

test('any valid measurements are drawn inside the plot, and all of them unless zoomed in', () => {
  const weights = fc.array(fc.tuple(fc.integer({ min: 0, max: 2600 }), fc.integer(WEIGHT_G)));
  const options = fc.record({
    sex: fc.constantFrom('f', 'm', 'unknown'),
    daysEarly: fc.integer({ min: -14, max: 130 }),
    unit: fc.constantFrom('kg', 'lb'),
    span: fc.oneof(fc.constant(undefined), fc.constantFrom(...CHART_SPANS)),
  });

  const isDrawn = (someWeights, someOptions) => {
    const { plot, points, line, corridor, bands } = chartOf(someWeights, someOptions);

    assert.doesNotMatch([line, corridor, ...bands].join(), /NaN/);
    if (!someOptions.span) assert.equal(points.length, someWeights.length);
    for (const { x, y } of points) {
      assert.ok(x >= plot.left && x <= plot.right && y > plot.top && y < plot.bottom);
    }
  };

  fc.assert(fc.property(weights, options, isDrawn), { seed: 4 });
});
