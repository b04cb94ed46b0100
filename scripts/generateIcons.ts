import {readFile, writeFile} from 'node:fs/promises';
import sharp from 'sharp';

const logoSvg = await readFile('src/assets/logo.svg', 'utf8');

/** Centres the logo on a dark square. Both arguments are percentages of the square's width. */
function createIconSvg(logoWidth: number, cornerRadius: number): string {
  const offset = (100 - logoWidth) / 2;
  const logo = logoSvg.replace(
    /width="\d+" height="\d+"/,
    `x="${offset}" y="${offset}" width="${logoWidth}" height="${logoWidth}"`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
<rect width="100" height="100" rx="${cornerRadius}" fill="#212121"/>
${logo}</svg>
`;
}

function renderIcon(svg: string, sizePixels: number) {
  return sharp(Buffer.from(svg)).resize(sizePixels);
}

const squareIcon = createIconSvg(62, 0);
const roundedIcon = createIconSvg(66, 22);
const circularIcon = createIconSvg(56, 50);
const maskableIcon = createIconSvg(52, 0);

await writeFile('web/public/icon.svg', roundedIcon);
await renderIcon(roundedIcon, 192).toFile('web/public/icon-192.png');
await renderIcon(roundedIcon, 512).toFile('web/public/icon-512.png');
await renderIcon(maskableIcon, 512).toFile('web/public/icon-maskable-512.png');
await renderIcon(squareIcon, 180).toFile('web/public/apple-touch-icon.png');

// Xcode derives every other size. The App Store refuses an icon with an alpha channel.
await renderIcon(squareIcon, 1024)
  .removeAlpha()
  .toFile('ios/Inkleaf/Images.xcassets/AppIcon.appiconset/AppIcon.png');

// For Android 7. Later versions use the vector drawables named in mipmap-anydpi-v26.
const ANDROID_ICON_SIZES = {
  mdpi: 48,
  hdpi: 72,
  xhdpi: 96,
  xxhdpi: 144,
  xxxhdpi: 192,
};
for (const [density, sizePixels] of Object.entries(ANDROID_ICON_SIZES)) {
  const pathPrefix = `android/app/src/main/res/mipmap-${density}/ic_launcher`;
  await renderIcon(roundedIcon, sizePixels).toFile(`${pathPrefix}.png`);
  await renderIcon(circularIcon, sizePixels).toFile(`${pathPrefix}_round.png`);
}
