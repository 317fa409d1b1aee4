export const APP_URL = process.env.APP_URL ?? 'http://localhost:8181';

/** An app started by `npm run dev` uses the dev server's default port. */
export const API_URL = process.env.API_URL ?? (process.env.APP_URL ? 'http://localhost:4000' : 'http://localhost:4181');
