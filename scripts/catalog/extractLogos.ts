import { writeFileSync } from 'node:fs';

import { icons as arcticons } from '@iconify-json/arcticons';
import * as simpleIcons from 'simple-icons';

import { LOGOS_PATH, readCatalogFile } from './catalogFiles';
import type { LogosFile } from './fileSchemas';
import { flattenSvg } from './flattenSvg';

function extractLogo(logoKey: string): LogosFile[string] {
  const simpleIcon = Object.values(simpleIcons).find(
    (icon) => logoKey === `simple-icons:${icon.slug}`,
  );
  if (simpleIcon) {
    return { path: flattenSvg(`<path d="${simpleIcon.path}"/>`), style: 'fill' };
  }
  const arcticon = arcticons.icons[logoKey.replace(/^arcticons:/, '')];
  if (arcticon) {
    return { path: flattenSvg(arcticon.body), style: 'stroke' };
  }
  throw new Error(`logoKey "${logoKey}" is in neither simple-icons nor arcticons`);
}

const logoKeys = new Set(readCatalogFile().services.flatMap((service) => service.logoKey ?? []));
const logos = Object.fromEntries(
  [...logoKeys].sort().map((logoKey) => [logoKey, extractLogo(logoKey)]),
);
writeFileSync(LOGOS_PATH, `${JSON.stringify(logos, null, 2)}\n`);
console.log(`Wrote ${logoKeys.size} logos to ${LOGOS_PATH}`);
