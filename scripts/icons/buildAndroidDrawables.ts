import { accentColorSchema, DEFAULT_SETTINGS } from '../../src/domain/settings/settingsSchema';
import { ANDROID_RESOURCE_DIRECTORY } from '../native/projectFiles';
import type { AppMark, Gradient } from './parseAppMark';

const XML_HEADER = `<?xml version="1.0" encoding="utf-8"?>
<!-- Generated from assets/appMark.svg by \`npm run icons:build\`. -->`;
const ANDROID_NAMESPACE = 'xmlns:android="http://schemas.android.com/apk/res/android"';
const WHITE = '#FFFFFF';

/** A launcher shows the central 72 dp of an adaptive icon's 108 dp layers. */
const LAUNCHER_LAYOUT = { canvasDp: 108, iconDp: 72 };
/** The splash screen's canvas is 288 dp, masked to a 192 dp circle. */
const SPLASH_LAYOUT = { canvasDp: 288, iconDp: 144 };
/** The square icon's margins overflow the canvas, so that the mark fills the status bar's slot. */
const NOTIFICATION_LAYOUT = { canvasDp: 24, iconDp: 36 };

/** The mark on a canvas of `canvasDp`, as it sits on a centred square icon of `iconDp`. */
function formatMarkVector(
  mark: AppMark,
  color: string,
  { canvasDp, iconDp }: { canvasDp: number; iconDp: number },
): string {
  const viewportSize = Math.round((mark.viewBoxSize * canvasDp) / iconDp);
  const offset = (viewportSize - mark.viewBoxSize) / 2;
  const paths = mark.paths.map(
    (path) => `        <path android:fillColor="${color}" android:pathData="${path}" />`,
  );
  return `${XML_HEADER}
<vector ${ANDROID_NAMESPACE}
    android:width="${canvasDp}dp"
    android:height="${canvasDp}dp"
    android:viewportWidth="${viewportSize}"
    android:viewportHeight="${viewportSize}">
    <group android:translateX="${offset}" android:translateY="${offset}">
${paths.join('\n')}
    </group>
</vector>
`;
}

function formatAdaptiveIcon([startColor, endColor]: Gradient): string {
  return `${XML_HEADER}
<adaptive-icon ${ANDROID_NAMESPACE}>
    <background>
        <shape>
            <gradient android:angle="315" android:startColor="${startColor}" android:endColor="${endColor}" />
        </shape>
    </background>
    <foreground android:drawable="@drawable/ic_launcher_foreground" />
    <monochrome android:drawable="@drawable/ic_launcher_foreground" />
</adaptive-icon>
`;
}

/** The launcher, notification and splash drawables by path. All are vectors, for every density. */
export function buildAndroidDrawables(mark: AppMark): Map<string, string> {
  const [splashColor] = mark.gradients[DEFAULT_SETTINGS.iconName];
  const drawables: [string, string][] = [
    ['drawable/ic_launcher_foreground', formatMarkVector(mark, WHITE, LAUNCHER_LAYOUT)],
    ['drawable/ic_notification', formatMarkVector(mark, WHITE, NOTIFICATION_LAYOUT)],
    ['drawable/ic_splash', formatMarkVector(mark, splashColor, SPLASH_LAYOUT)],
    ...accentColorSchema.options.map((accentColor): [string, string] => [
      `mipmap-anydpi/ic_launcher_${accentColor}`,
      formatAdaptiveIcon(mark.gradients[accentColor]),
    ]),
  ];
  return new Map(
    drawables.map(([name, xml]) => [`${ANDROID_RESOURCE_DIRECTORY}/${name}.xml`, xml]),
  );
}
