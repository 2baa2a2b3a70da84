/** This computer, as `URL.hostname` writes it. The preview and its tests reach no other host. */
export const LOOPBACK_HOSTNAMES = ["localhost", "127.0.0.1", "[::1]"];
