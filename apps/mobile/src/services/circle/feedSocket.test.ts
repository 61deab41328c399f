import { FakeWebSocket } from '../../../test/FakeWebSocket';
import { subscribeToFeed } from './feedSocket';

const SUBSCRIPTION = { token: 'test-token', group: 'ttc' } as const;

function startSubscription() {
  return subscribeToFeed('https://api.tidelle.test', SUBSCRIPTION, jest.fn());
}

function measureReconnectDelay(): number {
  const closeTime = Date.now();
  FakeWebSocket.getLatest().close();
  jest.advanceTimersToNextTimer();
  return Date.now() - closeTime;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0);
  FakeWebSocket.installGlobal();
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

it('sends the token in the first message and not in the URL', () => {
  startSubscription();

  FakeWebSocket.getLatest().onopen?.();

  expect(FakeWebSocket.getLatest()).toMatchObject({
    url: 'wss://api.tidelle.test/ws',
    sentMessages: [SUBSCRIPTION],
  });
});

it('doubles the reconnect delay after each failure', () => {
  startSubscription();

  expect(Array.from({ length: 3 }, measureReconnectDelay)).toEqual([1000, 2000, 4000]);
});

it('resets the reconnect delay after a confirmed subscription', () => {
  startSubscription();
  measureReconnectDelay();

  FakeWebSocket.getLatest().emitEvent({ type: 'subscribed', group: 'ttc' });

  expect(measureReconnectDelay()).toBe(1000);
});

it('does not reconnect after unsubscribing', () => {
  const unsubscribe = startSubscription();

  unsubscribe();
  jest.runAllTimers();

  expect(FakeWebSocket.instances).toMatchObject([{ isClosed: true }]);
});

it('cancels a scheduled reconnect when unsubscribing', () => {
  const unsubscribe = startSubscription();
  FakeWebSocket.getLatest().close();

  unsubscribe();
  jest.runAllTimers();

  expect(FakeWebSocket.instances).toHaveLength(1);
});
