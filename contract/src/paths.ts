/** The API shares an origin with the web app, whose page must never be served at these paths. */
export const API_PATH = /^\/(auth|sync|media|account|health)(\/|\?|$)/;
