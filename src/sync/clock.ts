import type { Instant } from '@tezgah/domain';
import type { SyncState } from '../database/queries/syncState.queries';

type ClockState = Pick<SyncState, 'clockOffsetMs' | 'clockFloor'>;

/**
 * The device's time, corrected by its offset from the server's. Between two pulls it never runs
 * backwards, so turning the device's clock back neither reorders edits nor extends a trial.
 */
export class Clock {
  constructor(private state: ClockState) {}

  getNow(): Instant {
    const { clockOffsetMs, clockFloor } = this.state;
    const now = new Date(
      Math.max(Date.now() + clockOffsetMs, Date.parse(clockFloor)),
    ).toISOString();
    this.state = { clockOffsetMs, clockFloor: now };
    return now;
  }

  /** Adopts the state that a pull has measured. */
  reset(state: ClockState): void {
    this.state = state;
  }
}
