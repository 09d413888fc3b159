import type { LiveMessage, LiveSubscription } from '@/shared/api';

import type { Socket, StoreDependencies } from '../dependencies';
import { getBackoffDelayMs } from '../lib/retrying-task';
import type { ThunkServices } from '../types';

/** The server sends a heartbeat after 20 s of silence. */
const SILENCE_TIMEOUT_MS = 60_000;
const CONNECT_TIMEOUT_MS = 15_000;

const TOKEN_REJECTED_CLOSE_CODE = 4401;
const ACCESS_DENIED_CLOSE_CODE = 4403;

interface LiveConnectionOptions
  extends
    Pick<StoreDependencies, 'apiUrl' | 'clock' | 'createSocket'>,
    Pick<ThunkServices, 'apiClient' | 'tokenStore'> {
  loungeId: string;
  onMessage: (message: LiveMessage) => void;
  onDisconnect: (reason: 'accessDenied' | 'connectionLost') => void;
}

function parseMessage(text: string): LiveMessage | null {
  try {
    return JSON.parse(text) as LiveMessage;
  } catch {
    return null;
  }
}

/** Subscribes to a lounge's live updates and reconnects with back-off. Returns a stop function. */
export function openLiveConnection(options: LiveConnectionOptions): () => void {
  const { apiClient, apiUrl, clock, createSocket, loungeId, tokenStore } = options;
  let socket: Socket | null = null;
  /** Either the silence timeout of the current socket, or the wait before the next one. */
  let cancelTimer: (() => void) | null = null;
  let failureCount = 0;
  let rejectedToken: string | null = null;
  let isStopped = false;

  function replaceTimer(callback: () => void, delayMs: number): void {
    cancelTimer?.();
    cancelTimer = clock.startTimer(callback, delayMs);
  }

  function closeSocket(): void {
    const closingSocket = socket;
    socket = null;
    closingSocket?.close();
  }

  function scheduleReconnect(closeCode?: number): void {
    closeSocket();
    failureCount += 1;
    replaceTimer(() => void connect(), getBackoffDelayMs(failureCount));
    options.onDisconnect(
      closeCode === ACCESS_DENIED_CLOSE_CODE ? 'accessDenied' : 'connectionLost',
    );
  }

  function handleMessage(text: string): void {
    replaceTimer(scheduleReconnect, SILENCE_TIMEOUT_MS);
    const message = parseMessage(text);
    if (message?.type === 'ready') failureCount = 0;
    if (message) options.onMessage(message);
  }

  function openSocket(token: string): void {
    const subscription: LiveSubscription = { type: 'subscribe', token, loungeId };
    // A replaced socket may still deliver events, so each handler checks that it is current.
    const newSocket: Socket = createSocket(`${apiUrl.replace(/^http/, 'ws')}/live`, {
      onOpen: () => {
        if (socket === newSocket) newSocket.send(JSON.stringify(subscription));
      },
      onMessage: (text) => {
        if (socket === newSocket) handleMessage(text);
      },
      onClose: (code) => {
        if (socket !== newSocket) return;
        if (code === TOKEN_REJECTED_CLOSE_CODE) rejectedToken = token;
        scheduleReconnect(code);
      },
    });
    socket = newSocket;
    replaceTimer(scheduleReconnect, CONNECT_TIMEOUT_MS);
  }

  function getUsableToken(): string | null {
    const token = tokenStore.getAccessToken();
    return token === rejectedToken ? null : token;
  }

  async function connect(): Promise<void> {
    const refreshError = getUsableToken() ? undefined : await apiClient.refreshSession();
    if (isStopped) return;
    const token = refreshError ? null : tokenStore.getAccessToken();
    if (token) openSocket(token);
    else scheduleReconnect();
  }

  void connect();
  return () => {
    isStopped = true;
    cancelTimer?.();
    closeSocket();
  };
}
