import { readdirSync } from 'node:fs';
import { parse as parsePlist } from 'plist';
import { z } from 'zod';
import { compareValues, findMissingValues } from './compareValues';
import { parsePackageManifest } from './packageManifest';
import { APP_INFO_PLIST_PATH, getFile, type ProjectFiles } from './projectFiles';

const ICON_FONT_DIRECTORY = 'node_modules/@react-native-vector-icons/material-design-icons/fonts';
const PLATFORMS = ['android', 'ios'] as const;

const configSchema = z.object({
  dependencies: z.record(
    z.string(),
    z.object({ platforms: z.record(z.enum(PLATFORMS), z.object({}).nullable()) }),
  ),
});

const fontListSchema = z.object({ UIAppFonts: z.array(z.string()).default([]) });

function hasNativeCode(packageName: string): boolean {
  return readdirSync(`node_modules/${packageName}`).some((name) => name.endsWith('.podspec'));
}

/** Each installed library with native code is linked on both platforms, the icon font included. */
export function checkAutolinking(files: ProjectFiles, configJson: string): string[] {
  const { dependencies } = configSchema.parse(JSON.parse(configJson));
  const nativePackageNames = Object.keys(parsePackageManifest(files).dependencies).filter(
    (packageName) => packageName !== 'react-native' && hasNativeCode(packageName),
  );
  const { UIAppFonts } = fontListSchema.parse(parsePlist(getFile(files, APP_INFO_PLIST_PATH)));

  return [
    ...PLATFORMS.flatMap((platform) => {
      const linkedNames = Object.keys(dependencies).filter(
        (packageName) => dependencies[packageName]?.platforms[platform],
      );
      return findMissingValues(`Autolinking on ${platform}`, linkedNames, nativePackageNames);
    }),
    // The font's pod copies the file into the app, and only UIAppFonts registers it.
    ...compareValues('UIAppFonts', UIAppFonts, readdirSync(ICON_FONT_DIRECTORY)),
  ];
}
