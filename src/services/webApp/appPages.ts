/** The addresses that open the app, with or without a query. The rest are the API's and the practice bank's. */
export const APP_PAGES = /^\/(app(\/[^?]*)?)?(\?|$)/;

export const WORKER_FILE = 'service-worker.js';
