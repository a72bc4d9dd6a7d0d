/** The route files. Metro resolves this call, so that any entry point can render the same routes. */
export const routeContext = require.context('./routes');
