import koffi from 'koffi';

const AF_INET = 2;
const SOCK_DGRAM = 2;
const SIOCSIFFLAGS = 0x8914;
const IFF_UP = 1;

/** Does `ip link set lo up`, which a new namespace needs, without iproute2. */
export function raiseLoopbackInterface() {
  const libc = koffi.load(null);
  const socket = libc.func('int socket(int, int, int)')(AF_INET, SOCK_DGRAM, 0);
  const ifreq = Buffer.alloc(40);
  ifreq.write('lo');
  ifreq.writeInt16LE(IFF_UP, 16);
  const status = libc.func('int ioctl(int, unsigned long, void *)')(
    socket,
    SIOCSIFFLAGS,
    ifreq,
  );
  if (status !== 0)
    throw new Error(
      `Could not raise the loopback interface (errno ${koffi.errno()})`,
    );
  libc.func('int close(int)')(socket);
}
