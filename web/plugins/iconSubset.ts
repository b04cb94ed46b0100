import {readdirSync, readFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import {join} from 'node:path';
import subsetFont from 'subset-font';
import {normalizePath, type Plugin} from 'vite';

type GlyphMap = Record<string, number>;

function resolveIconFile(path: string): string {
  return normalizePath(
    createRequire(import.meta.url).resolve(
      `@react-native-vector-icons/material-design-icons/${path}`,
    ),
  );
}

const GLYPH_MAP_PATH = resolveIconFile('glyphmaps/MaterialDesignIcons.json');
const FONT_PATH = resolveIconFile('fonts/MaterialDesignIcons.ttf');
const QUOTED_NAME = /(?<=['"`])[a-z\d-]+(?=['"`])/g;

function findUsedGlyphs(sourceDirectory: string): GlyphMap {
  const literals = new Set(
    readdirSync(sourceDirectory, {recursive: true, encoding: 'utf8'})
      .filter(path => /(?<!\.test)\.tsx?$/.test(path))
      .flatMap(
        path =>
          readFileSync(join(sourceDirectory, path), 'utf8').match(
            QUOTED_NAME,
          ) ?? [],
      ),
  );
  const glyphMap: GlyphMap = JSON.parse(readFileSync(GLYPH_MAP_PATH, 'utf8'));
  return Object.fromEntries(
    Object.entries(glyphMap).filter(([name]) => literals.has(name)),
  );
}

/**
 * Reduces the 1.3 MB icon font and its glyph map to the icons whose names occur as string literals
 * under `sourceDirectory`. An icon name must therefore never be assembled at run time.
 */
export function createIconSubsetPlugin(sourceDirectory: string): Plugin {
  let usedGlyphs: GlyphMap = {};
  return {
    name: 'inkleaf:icon-subset',
    apply: 'build',
    enforce: 'pre',
    buildStart() {
      usedGlyphs = findUsedGlyphs(sourceDirectory);
    },
    load: {
      filter: {id: /\/MaterialDesignIcons\.(json|ttf)$/},
      async handler(moduleId) {
        if (moduleId === GLYPH_MAP_PATH) {
          return JSON.stringify(usedGlyphs);
        }
        const source = await subsetFont(
          readFileSync(FONT_PATH),
          String.fromCodePoint(...Object.values(usedGlyphs)),
          {targetFormat: 'woff2'},
        );
        const referenceId = this.emitFile({
          type: 'asset',
          name: 'icons.woff2',
          source,
        });
        return {
          code: `export default import.meta.ROLLUP_FILE_URL_${referenceId};`,
          moduleType: 'js',
        };
      },
    },
  };
}
