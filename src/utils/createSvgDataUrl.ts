/** On Android, react-native-svg decodes the URL only with the `utf8` parameter. */
export function createSvgDataUrl(svg: string): string {
  return `data:image/svg+xml;utf8,${encodeURIComponent(svg)}`;
}
