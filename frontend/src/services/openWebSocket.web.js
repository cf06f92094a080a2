// A browser cannot set a header on the handshake, so the token goes as a subprotocol.
export const openWebSocket = (url, token) => new WebSocket(url, ['bearer', token]);
