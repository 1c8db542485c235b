import { DISK_RESERVE_BYTES } from '../config/limits';
import { FailureError } from './failure';

/** Refuses a write that would leave less than `reserve` free, since TDLib aborts on a full disk. */
export async function requireRoom(
  disk: { freeBytes(): Promise<number> },
  size = 0,
  reserve = DISK_RESERVE_BYTES,
) {
  const free = await disk.freeBytes().catch(() => Infinity);
  if (free < size + reserve) throw new FailureError({ reason: 'diskFull' });
}
