import {readFileSync} from 'node:fs';
import jsQR from 'jsqr';
import sharp from 'sharp';
import {expect, test, wordsIn} from '../harness';

for (const [language, displayName, action] of [
  ['en', 'Sara "Um Ali" O’Neil & <Sons>', 'qr.saveToGallery'],
  [
    'ar',
    'عبد الرحمن بن عبد العزيز بن محمد بن عبد الله المطيري الكندري العجمي الشمري',
    'qr.share',
  ],
]) {
  test(`the QR picture is a card to print, with the person's name and the app's (${language})`, async ({
    world,
    open,
  }, testInfo) => {
    const t = wordsIn(language);
    const person = await world.customer({displayName});
    const page = await open(person, {language, colorScheme: 'dark'});
    await page.getByRole('tab', {name: t('common.tabs.myQr')}).click();
    await page
      .getByRole('img', {name: t('qr.label')})
      .locator('svg')
      .waitFor();
    await page.evaluate(() => {
      const pen = CanvasRenderingContext2D.prototype;
      const {fillText} = pen;
      window.written = [];
      pen.fillText = function (...line) {
        window.written.push(line[0]);
        fillText.apply(this, line);
      };
    });

    const downloading = page.waitForEvent('download');
    await page.getByRole('button', {name: t(action)}).click();
    const file = testInfo.outputPath('card.png');
    await (await downloading).saveAs(file);
    const {data, info} = await sharp(readFileSync(file))
      .ensureAlpha()
      .raw()
      .toBuffer({resolveWithObject: true});
    expect(info).toMatchObject({width: 1200, height: 1680});
    const code = jsQR(new Uint8ClampedArray(data), info.width, info.height);
    expect(code.data).toBe(person.user.qrToken);
    const {topLeftCorner, topRightCorner} = code.location;
    expect(topRightCorner.x - topLeftCorner.x).toBeGreaterThan(700);
    expect(await page.evaluate(() => window.written.join(' '))).toBe(
      [t('common.appName'), displayName, t('qr.onCard')].join(' '),
    );
  });
}
