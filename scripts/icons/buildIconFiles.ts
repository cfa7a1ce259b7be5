import { DEFAULT_SETTINGS } from '../../src/domain/settings/settingsSchema';
import { buildAndroidDrawables } from './buildAndroidDrawables';
import { buildIosImages } from './buildIosImages';
import type { AppMark } from './parseAppMark';
import { renderIcon } from './renderPng';

const PLAY_STORE_ICON_PIXEL_SIZE = 512;

/** Every image of both phone projects and the Play Store listing, by path. */
export async function buildIconFiles(mark: AppMark): Promise<Map<string, string | Buffer>> {
  const defaultGradient = mark.gradients[DEFAULT_SETTINGS.iconName];
  const playStoreIcon = renderIcon(mark, defaultGradient, PLAY_STORE_ICON_PIXEL_SIZE);
  return new Map([
    ['assets/playStoreIcon.png', await playStoreIcon.toBuffer()],
    ...(await buildIosImages(mark)),
    ...buildAndroidDrawables(mark),
  ]);
}
