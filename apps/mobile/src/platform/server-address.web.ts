/** The page comes from the server that it talks to. */
export const SERVER_ADDRESS: string = window.location.origin;
