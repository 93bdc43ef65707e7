import { AxeBuilder } from '@axe-core/playwright';

const SERIOUS = ['serious', 'critical'];

/** One line for each element with a serious fault, by all of axe's rules or only those named. */
export const seriousAxeFindings = async (phone, rules) => {
  const { violations } = await new AxeBuilder({ page: phone })
    // The app has no frames, so axe needs no second page in which to merge their results.
    .setLegacyMode()
    .options({ resultTypes: ['violations'], ...(rules && { runOnly: rules }) })
    .analyze();

  return violations
    .filter(({ impact }) => SERIOUS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
};
