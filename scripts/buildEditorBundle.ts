import {createHash} from 'node:crypto';
import {mkdir, writeFile} from 'node:fs/promises';
import {fileURLToPath} from 'node:url';
import {build} from 'esbuild';

const SOURCE_DIRECTORY = new URL('../packages/editor/src/', import.meta.url);
const OUTPUT_DIRECTORY = new URL('generated/', SOURCE_DIRECTORY);

async function bundleScript(): Promise<string> {
  const {outputFiles} = await build({
    entryPoints: [fileURLToPath(new URL('webViewMain.ts', SOURCE_DIRECTORY))],
    bundle: true,
    minify: true,
    write: false,
    format: 'iife',
    target: ['safari15', 'chrome100'],
  });
  // esbuild escapes `</script`, but `<!--` also changes how HTML tokenizes an inline script.
  return outputFiles
    .map(file => file.text.replaceAll('<!--', '\\x3C!--'))
    .join('');
}

function createHtml(script: string): string {
  const scriptHash = createHash('sha256').update(script).digest('base64');
  const contentSecurityPolicy = [
    "default-src 'none'",
    `script-src 'sha256-${scriptHash}'`,
    "style-src 'unsafe-inline'",
    'img-src data: blob:',
    "base-uri 'none'",
    "form-action 'none'",
  ].join('; ');
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${contentSecurityPolicy}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Note</title>
<style>html, body { height: 100%; margin: 0; overflow: hidden; }</style>
</head>
<body><script>${script}</script></body>
</html>`;
}

const html = createHtml(await bundleScript());
await mkdir(OUTPUT_DIRECTORY, {recursive: true});
await writeFile(
  new URL('editorHtml.ts', OUTPUT_DIRECTORY),
  `export const EDITOR_HTML: string = ${JSON.stringify(html)};\n`,
);
