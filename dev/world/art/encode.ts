// Remakes the demo's video and sound files. It needs ffmpeg, so they are kept in the repository.
import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { CALL, FLIGHT, TUNE } from './recordings';
import { scenery } from './scenery';

const FRAME_RATE = 20;

const ffmpeg = (options: string, name: string, input?: Buffer) =>
  execFileSync(
    'ffmpeg',
    [...`-v error -y ${options} -bitexact`.split(' '), join(__dirname, name)],
    { input },
  );

const synthesised = (formula: string, seconds: number) =>
  `-f lavfi -i aevalsrc='${formula}':s=48000:d=${seconds}`;

const BIRD_CALL = '0.4*abs(sin(1.3*t)*sin(4*t))*sin(2*PI*1500*t+40*sin(50*t))';
const PLUCKED_SCALE =
  '0.4*exp(-7*mod(t,0.4))*sin(2*PI*392*pow(2,floor(mod(floor(t/0.4)*3,5)*2.4)/12)*t)';

async function main() {
  const count = FLIGHT.duration * FRAME_RATE;
  const frames = await Promise.all(
    Array.from({ length: count }, (_, index) =>
      scenery(FLIGHT.variant, FLIGHT.w, FLIGHT.h, index / count)
        .png()
        .toBuffer(),
    ),
  );
  // VP9, because not every build of Chromium has H.264.
  ffmpeg(
    `-f image2pipe -r ${FRAME_RATE} -i - ${synthesised(BIRD_CALL, FLIGHT.duration)} -c:v libvpx-vp9 -crf 40 -b:v 0 -pix_fmt yuv420p -c:a libopus -b:a 24k -movflags faststart`,
    FLIGHT.name,
    Buffer.concat(frames),
  );
  ffmpeg(
    `${synthesised(BIRD_CALL, CALL.duration)} -c:a libopus -b:a 24k`,
    CALL.name,
  );
  ffmpeg(
    `${synthesised(PLUCKED_SCALE, TUNE.duration)} -ar 22050 -b:a 24k`,
    TUNE.name,
  );
}

main();
