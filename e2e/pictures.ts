// Takes the pictures in the README and docs/ from the real app. Run it with `npm run pictures`.
import { test } from 'node:test';
import { worldFor } from './testing/browser';
import { sampleMonth } from './testing/sampleMonth';

const PICTURES = {
  overview: ['home', 'inbox', 'inbox?filter=reminders', 'home dark'],
  formula: ['formula', 'bills'],
  alerts: ['alerts', 'alerts/recent dark'],
};

test('pictures', async (t) => {
  const world = await worldFor(t);
  const { me } = await sampleMonth(world);

  async function photograph(screen: string) {
    const [path, colorScheme = 'light'] = screen.split(' ') as [string, 'light' | 'dark'];
    const page = await world.open(me, {
      path: `/app/${path}`,
      colorScheme,
      deviceScaleFactor: 2,
      permissions: ['notifications'],
    });
    await page.getByText(/\$\d/).filter({ visible: true }).first().waitFor();
    await page.evaluate('document.fonts.ready');
    await page.waitForTimeout(1500);
    const png = await page.screenshot();
    await page.close();
    return `<img src="data:image/png;base64,${png.toString('base64')}" style="width:300px;border-radius:20px;box-shadow:0 2px 12px #0f172a33">`;
  }

  for (const [name, screens] of Object.entries(PICTURES)) {
    let phones = '';
    for (const screen of screens) phones += await photograph(screen);
    const sheet = await world.open(undefined, {
      path: 'about:blank',
      viewport: { width: 1400, height: 800 },
      deviceScaleFactor: 1.5,
    });
    await sheet.setContent(
      `<main style="display:inline-flex;gap:20px;padding:24px;background:#e9ecf2">${phones}</main>`,
    );
    await sheet.locator('main').screenshot({ path: `docs/pictures/${name}.png` });
  }
});
