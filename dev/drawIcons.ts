// Writes both platforms' icons and splash artwork from the logo and the palettes.
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { parseToRgba } from 'color2k';
import sharp from 'sharp';
import { logo } from '../src/theme/logo';
import {
  dayPalette as day,
  nightPalette as night,
} from '../src/theme/palettes';

/** Filled paths, centred on a square of side `canvas` in the logo's units. */
interface Picture {
  canvas: number;
  shapes: [path: string, color: string][];
}

const RES = 'android/app/src/main/res';
const ASSETS = 'ios/Linnet/Images.xcassets';
const RADIUS = logo.size / 2;
const ARC = `a${RADIUS} ${RADIUS} 0 0 0`;
const DISC = `M0 ${RADIUS}${ARC} ${logo.size} 0${ARC} -${logo.size} 0Z`;

const bird = (canvas: number, color: string): Picture => ({
  canvas,
  shapes: [[logo.path, color]],
});

const badge = (canvas: number, palette = day): Picture => ({
  canvas,
  shapes: [
    [DISC, palette.primary],
    [logo.path, palette.onPrimary],
  ],
});

function write(path: string, content: string | Buffer) {
  const target = join(__dirname, '..', path);
  mkdirSync(dirname(target), { recursive: true });
  writeFileSync(target, content);
}

function writeVector(name: string, dp: number, { canvas, shapes }: Picture) {
  const margin = (canvas - logo.size) / 2;
  const paths = shapes.map(
    ([path, color]) =>
      `        <path android:fillColor="${color}" android:pathData="${path}" />`,
  );
  write(
    `${RES}/${name}.xml`,
    `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${dp}dp" android:height="${dp}dp"
    android:viewportWidth="${canvas}" android:viewportHeight="${canvas}">
    <group android:translateX="${margin}" android:translateY="${margin}">
${paths.join('\n')}
    </group>
</vector>
`,
  );
}

function render(pixels: number, { canvas, shapes }: Picture) {
  const corner = (logo.size - canvas) / 2;
  const paths = shapes.map(
    ([path, color]) => `<path fill="${color}" d="${path}"/>`,
  );
  return sharp(
    Buffer.from(
      `<svg width="${pixels}" height="${pixels}" viewBox="${corner} ${corner} ${canvas} ${canvas}">${paths.join('')}</svg>`,
    ),
  ).png();
}

function drawAndroid() {
  // A launcher shows the middle two thirds of an adaptive icon.
  writeVector('drawable/ic_launcher_foreground', 108, bird(144, day.onPrimary));
  writeVector('mipmap-anydpi/ic_launcher', 48, badge(104));
  writeVector('drawable/ic_alert', 24, bird(72, day.onPrimary));
  for (const [suffix, palette] of [
    ['', day],
    ['-night', night],
  ] as const) {
    writeVector(`drawable${suffix}/splash_logo`, 288, badge(288, palette));
    write(
      `${RES}/values${suffix}/colors.xml`,
      `<resources>
    <color name="ic_launcher_background">${day.primary}</color>
    <color name="primary">${palette.primary}</color>
    <color name="surface">${palette.surface}</color>
</resources>
`,
    );
  }
}

function catalogColor(hex: string) {
  const [red, green, blue] = parseToRgba(hex).map(value =>
    (value / 255).toFixed(3),
  );
  const components = { red, green, blue, alpha: '1.000' };
  return { idiom: 'universal', color: { 'color-space': 'srgb', components } };
}

async function drawIos() {
  const icon = (color: string) => render(1024, bird(logo.size, color));
  const images = {
    // The App Store refuses a main icon with an alpha channel.
    'AppIcon.appiconset/light': icon(day.onPrimary).flatten({
      background: day.primary,
    }),
    'AppIcon.appiconset/dark': icon(night.primary),
    'SplashLogo.imageset/light': render(288, badge(logo.size)),
    'SplashLogo.imageset/dark': render(288, badge(logo.size, night)),
  };
  for (const [name, image] of Object.entries(images))
    write(`${ASSETS}/${name}.png`, await image.toBuffer());

  const appearances = [{ appearance: 'luminosity', value: 'dark' }];
  const colors = [
    catalogColor(day.surface),
    { appearances, ...catalogColor(night.surface) },
  ];
  write(
    `${ASSETS}/Surface.colorset/Contents.json`,
    `${JSON.stringify({ colors, info: { author: 'xcode', version: 1 } }, null, 2)}\n`,
  );
}

drawAndroid();
drawIos();
