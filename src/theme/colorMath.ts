/** Every function takes colours as `#RRGGBB`. */

function getChannels(color: string): [number, number, number] {
  const value = parseInt(color.slice(1), 16);
  return [(value >> 16) & 255, (value >> 8) & 255, value & 255];
}

function toHexByte(value: number): string {
  return Math.round(value).toString(16).padStart(2, '0').toUpperCase();
}

function linearizeChannel(channel: number): number {
  const value = channel / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}

function getLuminance(color: string): number {
  const [red, green, blue] = getChannels(color);
  return (
    0.2126 * linearizeChannel(red) +
    0.7152 * linearizeChannel(green) +
    0.0722 * linearizeChannel(blue)
  );
}

/** The WCAG 2 contrast ratio, from 1 to 21. */
export function getContrastRatio(first: string, second: string): number {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

export function withOpacity(color: string, opacity: number): string {
  return color + toHexByte(opacity * 255);
}

/** The opaque colour that results from drawing `color` at `opacity` over `background`. */
export function blendColors(color: string, background: string, opacity: number): string {
  const backgroundChannels = getChannels(background);
  const channels = getChannels(color).map(
    (channel, index) => channel * opacity + (backgroundChannels[index] ?? 0) * (1 - opacity),
  );
  return `#${channels.map(toHexByte).join('')}`;
}
