// Draws every icon and launch picture in android/ and ios/ from the mark.
import { mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const ROOT = path.join(import.meta.dirname, '..');
const ANDROID = path.join(ROOT, 'android/app/src/main/res');
const IOS = path.join(ROOT, 'ios/Lampejo/Images.xcassets');
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const NAVY = '#1A1A2E';

const mark = await readFile(path.join(ROOT, 'src/assets/mark.svg'), 'utf8');
const whiteMark = mark.replace(/#[\da-f]{6}/gi, '#FFFFFF');

const launcherTile = radius =>
  `<rect x="2" y="2" width="44" height="44" rx="${radius}" fill="${NAVY}"/>`;

// Sizes are in points. The mark has a margin of its own, so its box may outgrow the picture.
const launchMark = { size: 128, markSize: 128 };
const adaptiveLayer = { size: 108, markSize: 64 };
const iosIcon = { size: 1024, markSize: 960 };
const androidPictures = {
  mipmap: {
    ic_launcher: { size: 48, markSize: 42, ground: launcherTile(10) },
    ic_launcher_round: { size: 48, markSize: 40, ground: launcherTile(22) },
    ic_launcher_foreground: adaptiveLayer,
    ic_launcher_monochrome: { ...adaptiveLayer, art: whiteMark },
  },
  drawable: {
    ic_notification: { size: 24, markSize: 31, art: whiteMark },
    launch_mark: launchMark,
  },
};

function draw({ size, markSize, art = mark, ground = '' }, scale) {
  const pixels = size * scale;
  const inset = (size - markSize) / 2;
  return sharp(
    Buffer.from(`
      <svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 ${size} ${size}">
        ${ground}
        <svg x="${inset}" y="${inset}" width="${markSize}" height="${markSize}">${art}</svg>
      </svg>`),
  );
}

async function save(image, file) {
  await mkdir(path.dirname(file), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(file);
  console.log(path.relative(ROOT, file));
}

for (const [kind, pictures] of Object.entries(androidPictures)) {
  for (const [name, picture] of Object.entries(pictures)) {
    for (const [density, scale] of Object.entries(DENSITIES)) {
      const file = `${ANDROID}/${kind}-${density}/${name}.png`;
      await save(draw(picture, scale), file);
    }
  }
}

for (const scale of [2, 3]) {
  const file = `${IOS}/LaunchMark.imageset/LaunchMark@${scale}x.png`;
  await save(draw(launchMark, scale), file);
}

// The App Store refuses an icon that has an alpha channel.
await save(
  draw(iosIcon, 1).flatten({ background: NAVY }),
  `${IOS}/AppIcon.appiconset/AppIcon.png`,
);
