/** Present on every API response, so that the app can tell one from a proxy's or a Wi-Fi portal's. */
export const API_RESPONSE_HEADER = 'x-alongside-api';
