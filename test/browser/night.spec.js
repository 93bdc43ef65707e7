import { expect, test } from './support/fixtures.js';
import { button, logNappy } from './support/steps.js';

test('no frame is light from a cold start in the dark to a logged nappy', async ({
  seedFamily,
  openPhone,
}) => {
  const frames = [];
  const film = async (page) => {
    const browser = await page.context().newCDPSession(page);
    browser.on('Page.screencastFrame', ({ data, sessionId }) => {
      frames.push(data);
      Promise.allSettled([browser.send('Page.screencastFrameAck', { sessionId })]);
    });
    await page.setContent('<body style="background: black">');
    await browser.send('Page.startScreencast', { format: 'png', maxWidth: 60 });
  };

  const family = await seedFamily({ demo: true, children: [{ ageDays: 10 }] });
  const phone = await openPhone(family.owner, { colorScheme: 'dark', beforeStart: film });
  await logNappy(phone);
  await expect(button(phone, 'Undo')).toBeVisible();

  const meanBrightness = async (png) => {
    const image = await createImageBitmap(
      await (await fetch(`data:image/png;base64,${png}`)).blob(),
    );
    const canvas = new OffscreenCanvas(image.width, image.height).getContext('2d');
    canvas.drawImage(image, 0, 0);
    const { data } = canvas.getImageData(0, 0, image.width, image.height);
    const greens = data.filter((_, index) => index % 4 === 1);
    return greens.reduce((total, green) => total + green, 0) / greens.length / 255;
  };

  expect(frames.length).toBeGreaterThan(3);
  for (const frame of [...frames]) {
    expect(await phone.evaluate(meanBrightness, frame)).toBeLessThan(0.3);
  }
});
