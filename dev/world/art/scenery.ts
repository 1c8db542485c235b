// The demo's "photographs": an estuary at different times of day.
import sharp from 'sharp';

const LIGHTS = [
  { sky: ['#3b5b9a', '#f7b58a'], sun: '#fff1c9', land: ['#6f6a93', '#2f3354'] },
  { sky: ['#4aa3df', '#dff3fb'], sun: '#ffffff', land: ['#7fae8b', '#35614a'] },
  { sky: ['#5a2a6e', '#ff7b54'], sun: '#ffd56b', land: ['#7a3560', '#2a1638'] },
  { sky: ['#0d1b3e', '#3f5f95'], sun: '#f2f4e8', land: ['#22365c', '#0a1226'] },
  { sky: ['#8fb8b2', '#f6ecd0'], sun: '#fffaf0', land: ['#a8a678', '#54603a'] },
];

const times = (count: number, draw: (index: number) => string) =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');

/** As `phase` runs from 0 to 1, the birds cross the sky once. */
export function scenery(
  variant: number,
  width: number,
  height: number,
  phase = 0,
) {
  const { sky, sun, land } = LIGHTS[variant % LIGHTS.length];
  const sunX = 36 + ((variant * 17) % 30);
  const bird = (index: number) => {
    const x = ((index * 9 + variant * 7 + 40 + phase * 120) % 120) - 10;
    const lift = 0.8 + Math.sin(phase * 16 * Math.PI + index) * 0.7;
    return `<path d="M${x} ${27 + ((index * 7) % 11)}q1.2 ${-lift} 2.2 .3q1 ${-lift - 0.3} 2.2 -.3"/>`;
  };
  const ripple = (index: number) =>
    `<rect x="${sunX - 7 + index + (index % 2)}" y="${57 + index * 2.2}" width="${13 - index * 2}" height=".6" rx=".3"/>`;
  const reed = (index: number) =>
    `<path d="M${index * 2.1} 84q${Math.sin(index)} -6 ${Math.sin(index) * 2 + 1} ${-9 - ((index * 5) % 7)}"/>`;
  return sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 100 100" preserveAspectRatio="xMidYMid slice">
      <linearGradient id="light" x2="0" y2="1"><stop offset=".1" stop-color="${sky[0]}"/><stop offset=".55" stop-color="${sky[1]}"/><stop offset="1" stop-color="${sky[0]}"/></linearGradient>
      <rect width="100" height="100" fill="url(#light)"/>
      <g fill="${sun}"><circle cx="${sunX}" cy="45" r="6"/><g opacity=".6">${times(6, ripple)}</g></g>
      <path d="M0 55V49Q14 45 30 53T62 53Q80 47 100 50V55z" fill="${land[0]}"/>
      <path d="M74 51l.8 -9h-.6v-.7h.8v-1.8l1 -1l1 1v1.8h.8v.7h-.6l.8 9z M0 100V76Q30 72 55 79T100 77V100z" fill="${land[1]}"/>
      <g fill="none" stroke="${land[1]}" stroke-width=".4" stroke-linecap="round">${times(5, bird)}${times(48, reed)}</g>
    </svg>`),
  );
}
