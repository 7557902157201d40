const DEFAULT_API_PORT = "8000";

// End-to-end tests run their own server and pass its port as ?apiPort=.
const apiPort = new URLSearchParams(window.location.search).get("apiPort") ?? DEFAULT_API_PORT;

export const API_URL = `http://127.0.0.1:${Number(apiPort)}`;
