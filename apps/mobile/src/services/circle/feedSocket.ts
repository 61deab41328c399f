import type { FeedEvent, FeedSubscription } from '@tidelle/api-client';

import { calculateBackoffDelay } from '../api/backoff';

/**
 * Delivers a group's events until the returned function is called, reconnecting with backoff.
 * Each connection starts with a `subscribed` event; events between connections are lost.
 */
export function subscribeToFeed(
  apiUrl: string,
  subscription: FeedSubscription,
  onEvent: (event: FeedEvent) => void,
): () => void {
  let socket: WebSocket;
  let reconnectTimeout: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function openSocket() {
    socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/ws`);
    socket.onopen = () => socket.send(JSON.stringify(subscription));
    socket.onmessage = ({ data }) => {
      failureCount = 0;
      onEvent(JSON.parse(String(data)) as FeedEvent);
    };
    socket.onclose = () => {
      failureCount += 1;
      reconnectTimeout = setTimeout(openSocket, calculateBackoffDelay(failureCount));
    };
  }

  openSocket();
  return () => {
    clearTimeout(reconnectTimeout);
    socket.onopen = null;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  };
}
