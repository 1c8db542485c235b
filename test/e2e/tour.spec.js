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
  'light, 390 wide': { width: 390 },
  'dark, 320 wide': { width: 320, colorScheme: 'dark' },
  'a custom theme, 390 wide': { width: 390, theme: AWKWARD },
  'double-size text, 320 wide': { width: 320, textScale: 2 },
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

/** Runs in the page. Gives the text and controls that run off the side of the screen. */
function findOverflow() {
  const isClipped = element =>
    element.parentElement &&
    (getComputedStyle(element).textOverflow === 'ellipsis' ||
      /auto|scroll/.test(getComputedStyle(element).overflowX) ||
      isClipped(element.parentElement));
  return [...document.querySelectorAll('[dir=auto], [role=button], input')]
    .filter(element => {
      const { left, right } = element.getBoundingClientRect();
      return (
        (left < -1 || right > innerWidth + 1) &&
        !isClipped(element.parentElement)
      );
    })
    .map(
      element => `off the screen: ${element.ariaLabel ?? element.textContent}`,
    );
}

async function findFaults(page) {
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
    .concat(await page.evaluate(findOverflow));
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
    await page.setViewportSize({
      width: look.width,
      height: look.width > 320 ? 844 : 640,
    });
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
        for (const fault of await findFaults(page))
          faults.push(`${name}: ${fault}`);
      });
    }

    expect(await server('problems')).toEqual([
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
