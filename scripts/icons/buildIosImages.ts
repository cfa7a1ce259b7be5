import { accentColorSchema, DEFAULT_SETTINGS } from '../../src/domain/settings/settingsSchema';
import type { AppMark } from './parseAppMark';
import { renderIcon, renderMark } from './renderPng';

const ICON_PIXEL_SIZE = 1024;
const MARK_POINT_SIZE = 144;
const MARK_SCALES = [2, 3];

function formatContents(images: object[]): string {
  return `${JSON.stringify({ images, info: { author: 'xcode', version: 1 } }, null, 2)}\n`;
}

/** The icon sets, and the mark of the launch screen, the privacy overlay and the widget, by path. */
export async function buildIosImages(mark: AppMark): Promise<Map<string, string | Buffer>> {
  const files = new Map<string, string | Buffer>();

  for (const accentColor of accentColorSchema.options) {
    const directory = `ios/Sentei/Images.xcassets/AppIcon-${accentColor}.appiconset`;
    const icon = renderIcon(mark, mark.gradients[accentColor], ICON_PIXEL_SIZE);
    const size = `${ICON_PIXEL_SIZE}x${ICON_PIXEL_SIZE}`;
    // App Store Connect rejects an icon that has an alpha channel.
    files.set(`${directory}/icon.png`, await icon.removeAlpha().toBuffer());
    files.set(
      `${directory}/Contents.json`,
      formatContents([{ filename: 'icon.png', idiom: 'universal', platform: 'ios', size }]),
    );
  }

  const markDirectory = 'ios/Shared/Shared.xcassets/AppMark.imageset';
  const [markColor] = mark.gradients[DEFAULT_SETTINGS.iconName];
  const markImages = [];
  for (const scale of MARK_SCALES) {
    const filename = `mark@${scale}x.png`;
    const image = renderMark(mark, markColor, MARK_POINT_SIZE * scale);
    files.set(`${markDirectory}/${filename}`, await image.toBuffer());
    markImages.push({ filename, idiom: 'universal', scale: `${scale}x` });
  }
  files.set(`${markDirectory}/Contents.json`, formatContents(markImages));

  return files;
}
