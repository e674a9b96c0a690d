// Babel replaces this variable with its value when it bundles: see babel.config.js.
declare const process: { env: { SERVER_URL: string } };

/** The server's origin, with no trailing slash. */
export const SERVER_ADDRESS: string = process.env.SERVER_URL;
