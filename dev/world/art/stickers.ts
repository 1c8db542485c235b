// Stickers made of ellipses, so that one drawing gives both a picture and an animation.
import { gzipSync } from 'node:zlib';
import { parseToRgba } from 'color2k';
import sharp from 'sharp';

type Ellipse = [colour: string, x: number, y: number, rx: number, ry?: number];

const bird = (coat: string, breast: string): Ellipse[] => [
  [coat, 100, 300, 84, 30],
  ['#F2A33A', 420, 190, 56, 18],
  ['#F2A33A', 236, 446, 9, 40],
  ['#F2A33A', 292, 446, 9, 40],
  [coat, 256, 300, 140, 128],
  [coat, 310, 184, 100],
  [breast, 304, 322, 84, 92],
  [breast, 322, 112, 44, 24],
  ['#5B4032', 200, 306, 76, 46],
  ['#FFFFFF', 346, 174, 24],
  ['#10182B', 352, 174, 13],
];

const sun: Ellipse[] = [
  ...Array.from({ length: 12 }, (_, index): Ellipse => {
    const angle = (index * Math.PI) / 6;
    return [
      '#F59E0B',
      256 + 190 * Math.cos(angle),
      256 + 190 * Math.sin(angle),
      26,
    ];
  }),
  ['#FCD34D', 256, 256, 146],
  ['#7C4A03', 256, 296, 56, 44],
  ['#FCD34D', 256, 274, 68, 44],
  ['#7C4A03', 206, 226, 14, 20],
  ['#7C4A03', 306, 226, 14, 20],
];

const FRAMES = 120;
const fixed = (k: number | number[]) => ({ a: 0, k });
const PLACE = {
  a: fixed([256, 256]),
  p: fixed([256, 256]),
  s: fixed([100, 100]),
  r: fixed(0),
  o: fixed(100),
};

/** The drawing, rocking from side to side. */
function animate(drawing: Ellipse[]) {
  const rocking = [-10, 10, -10].map((angle, index) => ({
    t: (index * FRAMES) / 2,
    s: [angle],
    o: { x: [0.5], y: [0] },
    i: { x: [0.5], y: [1] },
  }));
  const shapes = drawing.toReversed().map(([colour, x, y, rx, ry = rx]) => {
    const rgb = parseToRgba(colour)
      .slice(0, 3)
      .map(part => part / 255);
    return {
      ty: 'gr',
      it: [
        { ty: 'el', p: fixed([x, y]), s: fixed([rx * 2, ry * 2]) },
        { ty: 'fl', c: fixed([...rgb, 1]), o: fixed(100) },
        { ty: 'tr', ...PLACE },
      ],
    };
  });
  const span = { ip: 0, op: FRAMES };
  const ks = { ...PLACE, r: { a: 1, k: rocking } };
  const layers = [{ ty: 4, ind: 1, st: 0, ...span, ks, shapes }];
  return { tgs: 1, v: '5.5.2', fr: 60, ...span, w: 512, h: 512, layers };
}

async function paint(drawing: Ellipse[], size: number) {
  const shapes = drawing.map(
    ([colour, x, y, rx, ry = rx]) =>
      `<ellipse fill="${colour}" cx="${x}" cy="${y}" rx="${rx}" ry="${ry}"/>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 512 512">${shapes.join('')}</svg>`;
  return (await sharp(Buffer.from(svg)).webp().toBuffer()).toString('base64');
}

const still = async (emoji: string, drawing: Ellipse[]) => ({
  emoji,
  mimeType: 'image/webp',
  bytes: await paint(drawing, 512),
  thumbnail: await paint(drawing, 128),
});

const moving = async (emoji: string, drawing: Ellipse[]) => ({
  emoji,
  mimeType: 'application/x-tgsticker',
  bytes: gzipSync(JSON.stringify(animate(drawing))).toString('base64'),
  thumbnail: await paint(drawing, 128),
});

const BIRDS: [string, Ellipse[]][] = [
  ['🐦', bird('#A9795A', '#DB2061')],
  ['💛', bird('#8A9A3B', '#FCD34D')],
  ['💙', bird('#2F7FC9', '#F28A3A')],
  ['🧡', bird('#8C6B52', '#F26B2A')],
  ['🤍', bird('#8D97A5', '#F4F1EA')],
];

export const drawStickers = async () => ({
  still: {
    title: 'Garden Birds',
    stickers: await Promise.all(BIRDS.map(each => still(...each))),
  },
  moving: {
    title: 'Dancing Birds',
    stickers: await Promise.all(
      ['💃', '🎶', '👋'].map((emoji, index) => moving(emoji, BIRDS[index][1])),
    ),
  },
  emoji: { stickers: [await moving('🌞', sun)] },
});
