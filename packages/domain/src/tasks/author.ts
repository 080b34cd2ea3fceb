import { type Instant } from '../time/zones';

/** Who makes a write, and when. */
export interface Author {
  userId: string;
  deviceId: string | null;
  timeZone: string;
  /** The moment of the tap, which for an offline write is well before `storedAt`. */
  madeAt: Instant;
  storedAt: Instant;
}
