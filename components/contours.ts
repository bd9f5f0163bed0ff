const POINTS_PER_CONTOUR = 96;

/** Returns the SVG path of one contour line around the origin, `radius` units away on average. */
export const buildContourPath = (radius: number): string => {
  const points = Array.from({ length: POINTS_PER_CONTOUR }, (_, index) => {
    const angle = (2 * Math.PI * index) / POINTS_PER_CONTOUR;
    // The phase depends on radius, so that neighbouring lines are not scaled copies.
    const deviation =
      0.11 * Math.sin(3 * angle + 0.6 + radius / 160) +
      0.06 * Math.sin(5 * angle + 2.4 - radius / 210);
    const distance = radius * (1 + deviation);
    return `${(1.1 * distance * Math.cos(angle)).toFixed(1)} ${(distance * Math.sin(angle)).toFixed(1)}`;
  });
  return `M${points.join("L")}Z`;
};

/** Returns the SVG path of `count` contour lines, `interval` units apart. */
export const buildContourMapPath = (count: number, interval: number): string =>
  Array.from({ length: count }, (_, index) => buildContourPath((index + 1) * interval)).join("");
