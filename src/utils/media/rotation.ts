// A phone held upright films sideways, and notes the turn in the track's header.
import { strFromU8 } from 'fflate';

type ReadBytes = (at: number, length: number) => Promise<Uint8Array>;

const BOX_HEADER_BYTES = 8;
/** A track's header ends with its matrix and its size. */
const MATRIX_FROM_END = 44;
/** The header is among the first few. A fragmented file goes on for thousands. */
const BOXES_MAX = 32;

const uint32At = (bytes: Uint8Array, at: number) =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.length).getUint32(at);

/** For an MP4 or QuickTime file of `end` bytes. Only the starts of its boxes are read. */
export async function hasQuarterTurn(
  read: ReadBytes,
  end: number,
  at = 0,
  [wanted, ...inner]: string[] = ['moov', 'trak', 'tkhd'],
): Promise<boolean> {
  for (
    let count = 0;
    count < BOXES_MAX && at + 2 * BOX_HEADER_BYTES <= end;
    count++
  ) {
    const head = await read(at, 2 * BOX_HEADER_BYTES);
    const size =
      uint32At(head, 0) === 1
        ? uint32At(head, 8) * 2 ** 32 + uint32At(head, 12)
        : uint32At(head, 0);
    const [start, next] = [at + BOX_HEADER_BYTES, at + size];
    if (next < start || next > end) return false;
    at = next;
    if (strFromU8(head.subarray(4, 8), true) !== wanted) continue;
    if (inner.length === 0) {
      if (next - MATRIX_FROM_END < start) return false;
      const matrix = await read(next - MATRIX_FROM_END, 8);
      return uint32At(matrix, 0) === 0 && uint32At(matrix, 4) !== 0;
    }
    if (await hasQuarterTurn(read, next, start, inner)) return true;
  }
  return false;
}
