import { moveDevClock } from '@/dev/standIns/clock';

/** Sets the functions' clock back while seeding, so that the sample data has a history. */
export class SeedClock {
  private lagMs = 0;

  /** Puts the clock `lagMs` behind the system time. */
  async setLag(lagMs: number): Promise<void> {
    await moveDevClock(this.lagMs - lagMs);
    this.lagMs = lagMs;
  }

  /** Never passes the system time. */
  async advanceTime(durationMs: number): Promise<void> {
    await this.setLag(Math.max(0, this.lagMs - durationMs));
  }
}
