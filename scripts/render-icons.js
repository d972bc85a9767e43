// Renders src/assets/appIcon.svg into every icon that Android, iOS and the web need.
import {readFile, writeFile} from 'node:fs/promises';
import {fileURLToPath} from 'node:url';
import {launchChromium} from '../__tests__/support/browser.js';

const inProject = (path) =>
  fileURLToPath(new URL(`../${path}`, import.meta.url));

const BRAND = '#B8432A';
const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/VirtualBuzzer/Images.xcassets';
const DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};

// `margin` is cut from each side of the 108-unit drawing; `corner` rounds a ground.
const square = {margin: 16, corner: 0};
const rounded = {margin: 16, corner: 17};
const circle = {margin: 16, corner: 38};
const layer = {margin: 0};
const mark = {margin: 24};

const icons = [
  ...Object.entries(DENSITIES).flatMap(([density, scale]) =>
    [
      [`mipmap-${density}/ic_launcher`, 48, rounded],
      [`mipmap-${density}/ic_launcher_round`, 48, circle],
      [`mipmap-${density}/ic_launcher_foreground`, 108, layer],
      [`drawable-${density}/ic_notification`, 24, mark],
    ].map(([name, dp, cut]) => [`${ANDROID}/${name}.png`, dp * scale, cut]),
  ),
  [`${IOS}/AppIcon.appiconset/icon.png`, 1024, square],
  [`${IOS}/LaunchMark.imageset/mark.png`, 360, mark],
  ['web/public/apple-touch-icon.png', 180, square],
  ['web/public/icon-192.png', 192, rounded],
  ['web/public/icon-512.png', 512, rounded],
];

const source = await readFile(inProject('src/assets/appIcon.svg'), 'utf8');
const shapes = source.match(/<path[^>]*>/g).join('');

function draw({margin, corner}) {
  const side = 108 - 2 * margin;
  const ground =
    corner === undefined
      ? ''
      : `<rect x="${margin}" y="${margin}" width="${side}" height="${side}" rx="${corner}" fill="${BRAND}"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${margin} ${margin} ${side} ${side}">${ground}${shapes}</svg>\n`;
}

const browser = await launchChromium();
const page = await browser.newPage();
for (const [path, pixels, cut] of icons) {
  await page.setViewportSize({width: pixels, height: pixels});
  await page.setContent(`<body style="margin:0;line-height:0">${draw(cut)}`);
  // The App Store refuses an icon that has an alpha channel.
  await page.screenshot({
    path: inProject(path),
    omitBackground: cut !== square,
  });
}
await browser.close();
await writeFile(inProject('web/public/icon.svg'), draw(rounded));
console.log(`Rendered ${icons.length + 1} icons.`);
