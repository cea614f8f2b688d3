import type { StyleSpecification as PhoneStyle } from '@maplibre/maplibre-react-native';
import type { StyleSpecification as BrowserStyle } from 'maplibre-gl';
import { processColor } from 'react-native';
import { type Theme, themes } from '../../ui/theme';

export type MapStyle = PhoneStyle & BrowserStyle;

type Rgb = [red: number, green: number, blue: number];

const greyOf = ([red, green, blue]: Rgb): number => 0.3 * red + 0.59 * green + 0.11 * blue;

const toGrey = (rgb: Rgb): number[] => rgb.map(() => greyOf(rgb));

/** Light turns dark and keeps a little of its hue. White stays the lighter, so that streets stand out. */
function toDark(rgb: Rgb, property: string): number[] {
  const grey = greyOf(rgb);
  const level = property === 'line-color' && grey > 250 ? 64 : 20 + (255 - grey) * 0.92;
  return rgb.map((channel) => level + (channel - grey) * 0.5);
}

/** Parses a light style into the theme's colours, so that one setting serves all three themes. */
export function recolour(styleJson: string, theme: Theme): MapStyle {
  if (theme === themes.light) return JSON.parse(styleJson);
  const change = theme.scheme === 'dark' ? toDark : toGrey;

  function recoloured(value: unknown, property: string): unknown {
    // A bare word in an expression may be data, such as the class "tan".
    const argb = typeof value === 'string' && /^(#|rgb|hsl)/.test(value) && processColor(value);
    if (typeof argb !== 'number') return value;
    const rgb = change([(argb >> 16) & 255, (argb >> 8) & 255, argb & 255], property);
    return `rgba(${rgb.map((channel) => Math.max(0, Math.round(channel))).join()},${(argb >>> 24) / 255})`;
  }

  return JSON.parse(styleJson, (key, value) => {
    if (key.endsWith('-color')) return JSON.parse(JSON.stringify(value), (_, part) => recoloured(part, key));
    if (value?.type === 'symbol')
      return { ...value, paint: { 'text-color': theme.colors.text, ...value.paint } };
    // Pictures can't be recoloured.
    if (key === 'icon-image') return undefined;
    if (value?.paint?.['fill-pattern']) return { ...value, layout: { visibility: 'none' } };
    if (value?.type !== 'raster' || !value.source) return value;
    const brightness = theme.scheme === 'dark' ? 0.35 : 1;
    return {
      ...value,
      paint: { ...value.paint, 'raster-saturation': -1, 'raster-brightness-max': brightness },
    };
  });
}
