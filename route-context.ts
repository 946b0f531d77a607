/// <reference types="expo/types" />

/** The route files under app/. Jest has no `require.context`, so RootApp takes this as a prop. */
export const routeContext = require.context('./app', true, /\.tsx$/);
