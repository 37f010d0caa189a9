// Renders icon.svg to every launcher and launch screen PNG of both platforms.
const fs = require('fs');
const path = require('path');
const { chromium } = require('@playwright/test');
const { launchOptions } = require('../test/browser/support/Chromium');

const PROJECT_DIRECTORY = path.join(__dirname, '..');
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Splicebook/Images.xcassets';
const ANDROID_DENSITIES = {
  mdpi: 1,
  hdpi: 1.5,
  xhdpi: 2,
  xxhdpi: 3,
  xxxhdpi: 4,
};
const PRIMARY_COLOR = '#085CA7';

// A launcher shows the central 72 of the adaptive icon's 108 units.
const CROPPED = { zoom: 108 / 72, background: PRIMARY_COLOR, radius: 0 };
const SHAPES = {
  square: CROPPED,
  rounded: { ...CROPPED, radius: '22%' },
  circle: { ...CROPPED, radius: '50%' },
  transparent: { ...CROPPED, background: 'none' },
  adaptive: { ...CROPPED, background: 'none', zoom: 1 },
};

const OUTPUTS = [
  ...Object.entries(ANDROID_DENSITIES).flatMap(([density, scale]) => {
    const prefix = `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher`;
    return [
      [`${prefix}.png`, 48 * scale, SHAPES.rounded],
      [`${prefix}_round.png`, 48 * scale, SHAPES.circle],
      [`${prefix}_foreground.png`, 108 * scale, SHAPES.adaptive],
    ];
  }),
  [`${ANDROID_RESOURCES}/drawable-xxxhdpi/launch_icon.png`, 480, SHAPES.circle],
  [`${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`, 1024, SHAPES.square],
  [
    `${IOS_ASSETS}/AppIcon.appiconset/AppIconDark.png`,
    1024,
    SHAPES.transparent,
  ],
  [`${IOS_ASSETS}/LaunchIcon.imageset/LaunchIcon@2x.png`, 240, SHAPES.rounded],
  [`${IOS_ASSETS}/LaunchIcon.imageset/LaunchIcon@3x.png`, 360, SHAPES.rounded],
];

const createHtml = (svg, { zoom, background, radius }) => `
  <style>
    div { position: fixed; inset: 0; overflow: hidden; background: ${background}; border-radius: ${radius}; }
    svg { display: block; transform: scale(${zoom}); }
  </style>
  <div>${svg}</div>`;

const renderIcons = async () => {
  const svg = fs.readFileSync(path.join(__dirname, 'icon.svg'), 'utf8');
  const browser = await chromium.launch(launchOptions);
  try {
    const page = await browser.newPage();
    for (const [outputPath, size, shape] of OUTPUTS) {
      await page.setViewportSize({ width: size, height: size });
      await page.setContent(createHtml(svg, shape));
      await page.screenshot({
        path: path.join(PROJECT_DIRECTORY, outputPath),
        // The App Store rejects a primary icon that has an alpha channel.
        omitBackground: shape !== SHAPES.square,
      });
    }
  } finally {
    await browser.close();
  }
};

renderIcons();
