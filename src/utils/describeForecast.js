import { roundToStep, shownWindow } from '../../rules/forecast/display.js';

/** A forecast's window, and where the present stands in relation to it. */
export const describeForecast = (forecast, { t, format, now }) => {
  const { start, end, isLoose, phase } = shownWindow(forecast, now);
  const span = { from: format.time(start), to: format.time(end) };
  const wait = roundToStep(start - now);
  const state = phase === 'ahead' && wait === 0 ? 'soon' : phase;

  return {
    window: t(isLoose ? 'forecast.looseWindow' : 'time.span', span),
    outlook: t(`forecast.outlook.${state}`, { duration: format.duration(wait) }),
  };
};
