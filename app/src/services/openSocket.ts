type NativeWebSocket = new (
  url: string,
  protocols: undefined,
  options: { headers: Record<string, string> },
) => WebSocket;

export const openSocket = (url: string, token: string): WebSocket =>
  new (WebSocket as unknown as NativeWebSocket)(url, undefined, {
    headers: { Authorization: `Bearer ${token}` },
  });
