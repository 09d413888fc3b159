/** The real clock and socket, which React Native and Node both provide. */
import type { Clock, Socket, SocketHandlers } from './dependencies';

export const systemClock: Clock = {
  getDeviceTimeMs: () => Date.now(),
  startTimer: (callback, delayMs) => {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
};

export function createWebSocket(url: string, handlers: SocketHandlers): Socket {
  const socket = new WebSocket(url);
  socket.onopen = () => handlers.onOpen();
  socket.onmessage = (event) => handlers.onMessage(String(event.data));
  socket.onclose = (event) => handlers.onClose(event.code);
  return socket;
}
