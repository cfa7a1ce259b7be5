import { type CustomPlugin, optimize } from 'svgo';

const FLOAT_PRECISION = 2;

/** A filled dot becomes a circle small enough for the stroke to cover its center. */
const DOT_RADIUS = '0.25';

const convertFilledDots: CustomPlugin = {
  name: 'convertFilledDots',
  fn: () => ({
    element: {
      enter({ name, attributes }) {
        if (name === 'circle' && attributes.fill === 'currentColor') {
          attributes.r = DOT_RADIUS;
        }
      },
    },
  }),
};

/** svgo's `convertShapeToPath` skips a rect that has rounded corners. */
const convertRoundedRects: CustomPlugin = {
  name: 'convertRoundedRects',
  fn: () => ({
    element: {
      enter(element) {
        const { x = 0, y = 0, width, height, rx, ry, ...otherAttributes } = element.attributes;
        if (element.name !== 'rect' || (rx ?? ry) === undefined) {
          return;
        }
        const radiusX = Math.min(Number(rx ?? ry), Number(width) / 2);
        const radiusY = Math.min(Number(ry ?? rx), Number(height) / 2);
        const edgeWidth = Number(width) - 2 * radiusX;
        const edgeHeight = Number(height) - 2 * radiusY;
        const arc = `a${radiusX} ${radiusY} 0 0 1`;
        const pathCommands = [
          `M${Number(x) + radiusX} ${y}`,
          `h${edgeWidth} ${arc} ${radiusX} ${radiusY}`,
          `v${edgeHeight} ${arc} ${-radiusX} ${radiusY}`,
          `h${-edgeWidth} ${arc} ${-radiusX} ${-radiusY}`,
          `v${-edgeHeight} ${arc} ${radiusX} ${-radiusY}z`,
        ];
        element.name = 'path';
        element.attributes = { ...otherAttributes, d: pathCommands.join('') };
      },
    },
  }),
};

/** Merges the shapes of `svgBody` into the data of one path, and throws if that is impossible. */
export function flattenSvg(svgBody: string): string {
  // The round line cap keeps svgo from removing zero-length segments, which draw dots.
  const svg = `<svg stroke="black" stroke-linecap="round">${svgBody}</svg>`;
  const { data } = optimize(svg, {
    multipass: true,
    floatPrecision: FLOAT_PRECISION,
    plugins: [
      convertFilledDots,
      convertRoundedRects,
      { name: 'convertShapeToPath', params: { convertArcs: true } },
      { name: 'removeAttrs', params: { attrs: '(g|path):(fill|stroke).*' } },
      'collapseGroups',
      // Zero disables curve-to-arc conversion, whose rounded radii visibly deform circles.
      { name: 'convertPathData', params: { makeArcs: { threshold: 0, tolerance: 0 } } },
      { name: 'mergePaths', params: { force: true } },
    ],
  });
  const pathData = /^<svg[^>]*><path d="([^"]+)"\/><\/svg>$/.exec(data)?.[1];
  if (pathData === undefined) {
    throw new Error(`svgBody does not reduce to one path: ${data}`);
  }
  return pathData;
}
