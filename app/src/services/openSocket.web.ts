import { socketProtocol } from '@scholarship/domain';

/** A browser cannot set headers on the handshake, so the token travels as a subprotocol. */
export const openSocket = (url: string, token: string): WebSocket =>
  new WebSocket(url, [socketProtocol, `bearer.${token}`]);
