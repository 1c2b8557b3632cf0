/// <reference types="vite/client" />

/** True when `/api` is proxied to the real server. Defined in createViteConfig.ts. */
declare const HAS_SERVER: boolean;
