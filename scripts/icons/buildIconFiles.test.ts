import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import appMark from '../../assets/appMark.json';
import { buildIconFiles } from './buildIconFiles';
import { parseAppMark } from './parseAppMark';

const svgText = readFileSync('assets/appMark.svg', 'utf8');

test('appMark.json matches the SVG', () => {
  expect(appMark).toEqual(parseAppMark(svgText));
});

test('the committed Android drawables match the SVG', async () => {
  const files = await buildIconFiles(parseAppMark(svgText));
  const drawables = [...files].filter(([path]) => path.startsWith('android/'));

  expect(drawables).toHaveLength(8);
  expect(drawables.map(([path]) => [path, readFileSync(path, 'utf8')])).toEqual(drawables);
});

test('an iOS icon is 1024 pixels square and has no alpha channel', async () => {
  const files = await buildIconFiles(parseAppMark(svgText));
  const icon = files.get('ios/Sentei/Images.xcassets/AppIcon-ocean.appiconset/icon.png');

  expect(await sharp(icon).metadata()).toMatchObject({
    width: 1024,
    height: 1024,
    hasAlpha: false,
  });
});

test('an SVG that lacks the gradient of an accent colour is rejected', () => {
  expect(() => parseAppMark(svgText.replace('id="amber"', 'id="gold"'))).toThrow('amber');
});
