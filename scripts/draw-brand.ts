import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import {
  createMarkElement,
  MARK_COLOR,
  renderDrawing,
  type Drawing,
} from './brand/images';
import { createMarkDrawable } from './brand/vector-drawable';
import { createWidgetPreview } from './brand/widget-preview';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const APP_ASSETS = 'ios/Lanward/Images.xcassets';
const WIDGET_ASSETS = 'ios/LanwardWidgets/Assets.xcassets';
const WHITE = '#FFFFFF';

// Android 12 shows only the central 192 dp circle of a 288 dp splash logo.
const SPLASH_LOGO: Drawing = {
  width: 288,
  height: 288,
  svgElements: [createMarkElement(88, 66, 112)],
  labels: [
    {
      text: 'Lanward',
      weight: 'Bold',
      size: 25,
      color: WHITE,
      x: 144,
      y: 194,
      isCentered: true,
    },
  ],
};

const WIDGET_MARK: Drawing = {
  width: 16,
  height: 16,
  svgElements: [createMarkElement(0, 0, 16)],
};

async function writeImage(path: string, drawing: Drawing, scale: number) {
  mkdirSync(dirname(path), { recursive: true });
  const image = await renderDrawing(drawing, scale);
  await image.toFile(path);
}

async function writeAppIcon(fileName: string, markColor: string) {
  const svgElements = [
    '<rect width="1024" height="1024" fill="#000000"/>',
    createMarkElement(136, 140, 752, markColor),
  ];
  const image = await renderDrawing(
    { width: 1024, height: 1024, svgElements },
    1,
  );
  // The App Store rejects an icon that has an alpha channel.
  await image
    .removeAlpha()
    .toFile(`${APP_ASSETS}/AppIcon.appiconset/${fileName}`);
}

async function writeIosImages() {
  await writeAppIcon('icon.png', MARK_COLOR);
  await writeAppIcon('icon-tinted.png', WHITE);
  for (const scale of [2, 3]) {
    await writeImage(
      `${APP_ASSETS}/BootSplashLogo.imageset/logo@${scale}x.png`,
      SPLASH_LOGO,
      scale,
    );
    await writeImage(
      `${WIDGET_ASSETS}/Mark.imageset/mark@${scale}x.png`,
      WIDGET_MARK,
      scale,
    );
  }
}

async function writeAndroidImages() {
  // A launcher may mask everything outside the central 66 dp circle of the 108 dp layer.
  writeFileSync(
    `${ANDROID_RESOURCES}/drawable/ic_launcher_foreground.xml`,
    createMarkDrawable(108, 54, MARK_COLOR),
  );
  writeFileSync(
    `${ANDROID_RESOURCES}/drawable/ic_notification.xml`,
    createMarkDrawable(24, 24, WHITE),
  );
  await writeImage(
    `${ANDROID_RESOURCES}/drawable-xhdpi/bootsplash_logo.png`,
    SPLASH_LOGO,
    2,
  );
  await writeImage(
    `${ANDROID_RESOURCES}/drawable-xxxhdpi/bootsplash_logo.png`,
    SPLASH_LOGO,
    4,
  );

  const previewVariants = [
    { directory: 'drawable-xxhdpi', language: 'en', isDark: false },
    { directory: 'drawable-night-xxhdpi', language: 'en', isDark: true },
    { directory: 'drawable-es-xxhdpi', language: 'es', isDark: false },
    { directory: 'drawable-es-night-xxhdpi', language: 'es', isDark: true },
  ];
  for (const { directory, language, isDark } of previewVariants) {
    for (const widget of ['fleet', 'place'] as const) {
      await writeImage(
        `${ANDROID_RESOURCES}/${directory}/widget_preview_${widget}.png`,
        createWidgetPreview(widget, language, isDark),
        3,
      );
    }
  }
}

void writeIosImages().then(writeAndroidImages);
