import { z } from 'zod';
import { accentColorSchema } from '../../src/domain/settings/settingsSchema';
import { parseXml } from '../parseXml';

const hexColorSchema = z.string().regex(/^#[0-9A-F]{6}$/);

const appMarkSchema = z.object({
  viewBoxSize: z.number().positive(),
  paths: z.array(z.string()).min(1),
  gradients: z.record(accentColorSchema, z.tuple([hexColorSchema, hexColorSchema])),
});

export type AppMark = z.infer<typeof appMarkSchema>;
/** The top-left and bottom-right colours. */
export type Gradient = [string, string];

/** Reads the paths, and one `linearGradient` for each accent colour, from a square SVG. */
export function parseAppMark(svgText: string): AppMark {
  const svg = parseXml(svgText);
  const gradientEntries = [...svg.getElementsByTagName('linearGradient')].map((gradient) => {
    const stops = [...gradient.getElementsByTagName('stop')];
    const colors = stops.map((stop) => stop.getAttribute('stop-color'));
    return [gradient.getAttribute('id') ?? '', colors] as const;
  });

  return appMarkSchema.parse({
    viewBoxSize: Number(svg.documentElement?.getAttribute('viewBox')?.split(' ')[2]),
    paths: [...svg.getElementsByTagName('path')].map((path) => path.getAttribute('d')),
    gradients: Object.fromEntries(gradientEntries),
  });
}
