import cors from 'cors';

/** The browser preview runs on another origin. Phones need no CORS. */
export const allowCrossOriginRequests = cors({ exposedHeaders: ['Retry-After'], maxAge: 600 });
