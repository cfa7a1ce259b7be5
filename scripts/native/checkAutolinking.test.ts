import { checkAutolinking } from './checkAutolinking';
import { editProjectFile } from './editProjectFile';
import { readProjectFiles } from './projectFiles';
import { readAutolinkingConfig } from './reactNativeCli';

const configJson = readAutolinkingConfig();

test('accepts the project', () => {
  expect(checkAutolinking(readProjectFiles(), configJson)).toEqual([]);
});

test.each(['android', 'ios'])('reports a library that is not linked on %s', (platform) => {
  const config = JSON.parse(configJson);
  config.dependencies['react-native-mmkv'].platforms[platform] = null;

  expect(checkAutolinking(readProjectFiles(), JSON.stringify(config))).toEqual([
    `Autolinking on ${platform}: missing react-native-mmkv`,
  ]);
});

test('reports an unregistered icon font', () => {
  const files = editProjectFile('Sentei/Info.plist', /.*MaterialDesignIcons.*/, '');

  expect(checkAutolinking(files, configJson)).toEqual([
    'UIAppFonts: missing MaterialDesignIcons.ttf',
  ]);
});
