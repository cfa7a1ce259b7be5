import { accentColorSchema, DEFAULT_SETTINGS } from '../../src/domain/settings/settingsSchema';
import { parseXml } from '../parseXml';
import { compareValues } from './compareValues';
import {
  ANDROID_MANIFEST_PATH,
  findCaptures,
  getFile,
  KOTLIN_DIRECTORY,
  type ProjectFiles,
} from './projectFiles';
import { parseXcodeTarget } from './xcodeProject';

const ICON_NAMES = accentColorSchema.options;
const DEFAULT_ICON_NAME = DEFAULT_SETTINGS.iconName;

function checkAndroidIcons(files: ProjectFiles): string[] {
  const moduleSource = getFile(files, `${KOTLIN_DIRECTORY}/modules/AppIconModule.kt`);
  const manifest = parseXml(getFile(files, ANDROID_MANIFEST_PATH));
  const aliases = [...manifest.getElementsByTagName('activity-alias')].map((alias) => ({
    className: `com.sentei.app${alias.getAttribute('android:name') ?? ''}`,
    iconName: alias.getAttribute('android:icon')?.replace('@mipmap/ic_launcher_', '') ?? '',
    isEnabled: alias.getAttribute('android:enabled') !== 'false',
  }));

  return [
    ...compareValues(
      'Launcher aliases',
      aliases.map((alias) => alias.iconName),
      ICON_NAMES,
    ),
    ...compareValues(
      'Enabled launcher aliases',
      aliases.filter((alias) => alias.isEnabled).map((alias) => alias.iconName),
      [DEFAULT_ICON_NAME],
    ),
    ...compareValues(
      'ALIASES_BY_ICON_NAME',
      findCaptures(moduleSource, /("\w+" to ".+")/g),
      aliases.map((alias) => `"${alias.iconName}" to "${alias.className}"`),
    ),
    ...compareValues('DEFAULT_ICON_NAME', findCaptures(moduleSource, /ICON_NAME = "(.+)"/g), [
      DEFAULT_ICON_NAME,
    ]),
  ];
}

function checkIosIcons(files: ProjectFiles): string[] {
  const app = parseXcodeTarget(files, 'Sentei');
  const switcherSource = getFile(files, 'ios/Sentei/Modules/AppIconSwitcher.swift');
  const setNames = ICON_NAMES.map((iconName) => `AppIcon-${iconName}`);
  const defaultSetName = `AppIcon-${DEFAULT_ICON_NAME}`;
  const alternateSetNames = setNames.filter((setName) => setName !== defaultSetName);

  return [
    ...compareValues(
      'Icon sets',
      findCaptures([...files.keys()].join('\n'), /([^/\n]+)\.appiconset\//g),
      setNames,
    ),
    ...compareValues('Primary icon', app.listSettingValues('ASSETCATALOG_COMPILER_APPICON_NAME'), [
      defaultSetName,
    ]),
    ...app
      .listSettingValues('ASSETCATALOG_COMPILER_ALTERNATE_APPICON_NAMES')
      .flatMap((value) => compareValues('Alternate icons', value.split(' '), alternateSetNames)),
    ...compareValues('defaultIconName', findCaptures(switcherSource, /defaultIconName = "(.+)"/g), [
      DEFAULT_ICON_NAME,
    ]),
  ];
}

/** Both platforms have one icon for each accent colour, and start with the default setting's. */
export function checkIconNames(files: ProjectFiles): string[] {
  return [...checkAndroidIcons(files), ...checkIosIcons(files)];
}
