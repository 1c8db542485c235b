// Greets like a SOCKS5 proxy but dials nothing: what follows the greeting is
// read as MTProto's obfuscated "intermediate" transport.
import { createCipheriv } from 'node:crypto';
import type { Socket } from 'node:net';
import type { WritePacket } from './session';

const INTERMEDIATE = 0xeeeeeeee;
const QUICK_ACK_BIT = 0x80000000;
const IPV4 = 1;

function createReader(socket: Socket) {
  const chunks: AsyncIterator<Buffer> = socket[Symbol.asyncIterator]();
  let buffered = Buffer.alloc(0);
  return async (size: number): Promise<Buffer> => {
    while (buffered.length < size) {
      const chunk = await chunks.next().catch(() => undefined);
      // A closed socket is no error: the connection's loop just never resumes.
      if (!chunk || chunk.done) return new Promise(() => {});
      buffered = Buffer.concat([buffered, chunk.value]);
    }
    const head = buffered.subarray(0, size);
    buffered = buffered.subarray(size);
    return head;
  };
}

const cipherFrom = (header: Buffer) =>
  createCipheriv(
    'aes-256-ctr',
    header.subarray(8, 40),
    header.subarray(40, 56),
  );

export async function serveConnection(
  socket: Socket,
  onPacket: (packet: Buffer, write: WritePacket) => Promise<void>,
) {
  const read = createReader(socket);
  const [, methodCount] = await read(2);
  await read(methodCount);
  socket.write(Buffer.of(5, 0));
  const [, , , addressType] = await read(4);
  await read((addressType === IPV4 ? 4 : 16) + 2);
  socket.write(Buffer.of(5, 0, 0, IPV4, 127, 0, 0, 1, 0, 0));

  const header = await read(64);
  const inbound = cipherFrom(header);
  const outbound = cipherFrom(Buffer.from(header).reverse());
  if (inbound.update(header).readUInt32LE(56) !== INTERMEDIATE) {
    throw new Error('unsupported transport');
  }

  const write: WritePacket = packet => {
    const length = Buffer.alloc(4);
    length.writeUInt32LE(packet.length);
    if (socket.writable)
      socket.write(outbound.update(Buffer.concat([length, packet])));
  };
  for (;;) {
    const length =
      inbound.update(await read(4)).readUInt32LE() & ~QUICK_ACK_BIT;
    await onPacket(inbound.update(await read(length)), write);
  }
}
