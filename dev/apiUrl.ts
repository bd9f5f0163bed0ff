/** The dev server listens two ports below the preview: 8080 and 8082 under `npm run dev`. */
export const apiUrl = `http://${window.location.hostname}:${Number(window.location.port) - 2}`;
