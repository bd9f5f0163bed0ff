// Fast Refresh re-runs this module when a route file changes, so it must have no side effects.
export const routeContext = require.context("./app", true, /\.tsx$/);
