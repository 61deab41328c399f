import type { FeedEvent } from '@tidelle/api-client';

/** Records connections instead of opening them. Tests emit the server's events. */
export class FakeWebSocket {
  static instances: FakeWebSocket[] = [];

  readonly sentMessages: unknown[] = [];
  isClosed = false;
  onopen: (() => void) | null = null;
  onmessage: ((message: { data: string }) => void) | null = null;
  onclose: (() => void) | null = null;

  constructor(readonly url: string) {
    FakeWebSocket.instances.push(this);
  }

  static installGlobal(): void {
    FakeWebSocket.instances = [];
    Object.assign(globalThis, { WebSocket: FakeWebSocket });
  }

  static getLatest(): FakeWebSocket {
    const socket = FakeWebSocket.instances.at(-1);
    if (!socket) throw new Error('no WebSocket has been constructed');
    return socket;
  }

  send(message: string): void {
    this.sentMessages.push(JSON.parse(message));
  }

  close(): void {
    this.isClosed = true;
    this.onclose?.();
  }

  emitEvent(event: FeedEvent): void {
    this.onmessage?.({ data: JSON.stringify(event) });
  }
}
