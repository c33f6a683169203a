import which from 'which';

export const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 8090);
export const API_PORT = PREVIEW_PORT + 1;
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;
export const API_URL = `http://127.0.0.1:${API_PORT}`;

export const DATABASE_NAME = 'three_spoons_e2e';

export const CHROMIUM_PATH = process.env.CHROMIUM_PATH ?? which.sync('chromium');
