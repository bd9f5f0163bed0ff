const MISSING_VALUE = "–";

export const formatTemperature = (temperatureC: number | undefined): string =>
  temperatureC === undefined ? MISSING_VALUE : `${Math.round(temperatureC)}°`;

export const formatPercent = (percent: number | undefined): string =>
  percent === undefined ? MISSING_VALUE : `${Math.round(percent)}%`;
