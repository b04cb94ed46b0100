const ASSET_URLS = import.meta.glob<string>(
  [
    '../../../node_modules/pdfjs-dist/cmaps/*.bcmap',
    '../../../node_modules/pdfjs-dist/standard_fonts/Foxit{Symbol,Dingbats}.pfb',
  ],
  {query: '?url', import: 'default', eager: true, exhaustive: true},
);

/** Serves PDF.js the character maps and symbol fonts that a PDF does not embed, from the app's own assets. */
export class PdfAssetLoader {
  async fetch({filename}: {filename: string}): Promise<Uint8Array> {
    const [, url] =
      Object.entries(ASSET_URLS).find(([path]) =>
        path.endsWith(`/${filename}`),
      ) ?? [];
    if (!url) {
      throw new Error(`PDF.js asset ${filename} is not bundled`);
    }
    return new Uint8Array(await (await fetch(url)).arrayBuffer());
  }
}
