import { readFileSync } from 'node:fs';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from './assistantFixtures';
import { emptyStops, tourStops } from './tourStops';
import { addTourWorld } from './tourWorld';

const ROUTES = ['RootStack', 'SignedInStack', 'SignedOutStack', 'Tabs'].flatMap(
  navigator =>
    readFileSync(`src/navigation/${navigator}.tsx`, 'utf8').match(
      /(?<=component=\{)\w+(?=Screen)/g,
    ),
);

/** A dark background beside a pale surface, and incoming bubbles in the primary colour. */
const AWKWARD = {
  name: 'Oystercatcher at low water',
  colors: {
    primary: '#F2A541',
    onPrimary: '#FFFFFF',
    background: '#14213D',
    surface: '#FFF8E7',
    bubbleOut: '#2A9D8F',
    bubbleIn: '#F2A541',
    text: '#3D2B1F',
    accent: '#E76F51',
  },
};

const LOOKS = {
  'light, 390 wide': { size: [390, 844] },
  'dark, 320 wide': { size: [320, 640], colorScheme: 'dark' },
  'a custom theme, 390 wide': {
    size: [390, 844],
    theme: AWKWARD,
    insets: { top: 47, bottom: 34 },
  },
  'double-size text, 320 wide': { size: [320, 640], textScale: 2 },
  'on its side': { size: [800, 360], insets: { top: 24, left: 32, right: 48 } },
};

/** Runs in the page. Like a phone's setting, it scales text and nothing else. */
function dress({ theme, textScale = 1 }) {
  if (theme) {
    localStorage.setItem('v1.theme.tour', JSON.stringify(theme));
    localStorage.setItem('v1.activeTheme', 'tour');
  }
  const { insertRule } = CSSStyleSheet.prototype;
  CSSStyleSheet.prototype.insertRule = function (rule, index) {
    const scaled = rule.replace(
      /(?<=(?:font-size|line-height):)[\d.]+(?=px)/g,
      size => size * textScale,
    );
    return insertRule.call(this, scaled, index);
  };
}

/** Runs in the page. Gives the text and controls that are stuck outside the safe area. */
function findOverflow({ left: start = 0, right: end = 0, bottom: floor = 0 }) {
  const isWithin = ({ parentElement: parent }, matches) =>
    parent &&
    (matches(parent, getComputedStyle(parent)) || isWithin(parent, matches));
  const clipsSideways = (_, style) =>
    style.textOverflow === 'ellipsis' || /auto|scroll/.test(style.overflowX);
  const scrolls = (box, style) =>
    /auto|scroll/.test(style.overflowY) && box.scrollHeight > box.clientHeight;
  return [...document.querySelectorAll('[dir=auto], [role=button], input')]
    .filter(element => {
      const { left, right, bottom, height } = element.getBoundingClientRect();
      const isScrim = height === innerHeight;
      if (height === 0 || isScrim) return false;
      return left < start - 1 || right > innerWidth - end + 1
        ? !isWithin(element, clipsSideways)
        : bottom > innerHeight - floor + 1 && !isWithin(element, scrolls);
    })
    .map(
      element => `out of reach: ${element.ariaLabel ?? element.textContent}`,
    );
}

async function findFaults(page, insets) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(
        ({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '')}`,
      ),
    )
    .concat(await page.evaluate(findOverflow, insets));
}

const ANIMATION_MS = 300;

for (const [title, look] of Object.entries(LOOKS)) {
  test(`every screen fits, is accessible and reaches no other host: ${title}`, async ({
    device,
    newUser,
    server,
    ai,
    request,
    baseURL,
  }, info) => {
    test.setTimeout(600_000);
    const { page } = device;
    const addresses = [];
    page.context().on('request', sent => addresses.push(sent.url()));
    page.on('websocket', socket => addresses.push(socket.url()));
    const {
      size: [width, height],
      insets = {},
    } = look;
    await page.setViewportSize({ width, height });
    const browser = await page.context().newCDPSession(page);
    await browser.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.emulateMedia({ colorScheme: look.colorScheme });
    await page.addInitScript(dress, look);
    await page.reload();

    const tools = { device, server, ai, request };
    const stops = [
      ...tourStops(tools, await addTourWorld(server, newUser)),
      [
        'SignIn again',
        [() => device.set({ online: true })],
        'Welcome to Linnet',
      ],
      ...emptyStops(tools, await newUser('Noor')),
    ];
    const faults = [];
    for (const [index, [name, steps, text]] of stops.entries()) {
      await test.step(name, async () => {
        for (const step of steps)
          await (typeof step === 'function' ? step() : device.tap(step));
        await expect(device.text(text).first()).toBeVisible();
        await page.waitForTimeout(ANIMATION_MS);
        await page.screenshot({
          path: info.outputPath(`${index + 10} ${name}.png`),
        });
        for (const fault of await findFaults(page, insets))
          faults.push(`${name}: ${fault}`);
      });
    }

    expect(await server('problems')).toEqual([
      expect.stringMatching(/GetHistoryQuery.*NOT_TODAY/),
      expect.stringMatching(/SearchPublicDialogsQuery.*NOT_TODAY/),
    ]);
    expect(faults).toEqual([]);
    expect(new Set(stops.map(([name]) => name.split(' ')[0]))).toEqual(
      new Set(ROUTES),
    );
    expect(addresses).toEqual(
      expect.arrayContaining(
        ['/bridge/tdlib', '/dev/ai/', '.ttf', '.wasm'].map(part =>
          expect.stringContaining(part),
        ),
      ),
    );
    const hosts = new Set(addresses.map(address => new URL(address).host));
    expect([...hosts]).toEqual([new URL(baseURL).host]);
  });
}
