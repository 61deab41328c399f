// SKELETON
import type { Clock } from '../src/services/time/clock';

export class FakeNotifier {
  constructor(readonly clock: Clock) {}
}
