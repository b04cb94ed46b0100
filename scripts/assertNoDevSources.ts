const DEV_ONLY_SOURCE = /^dev[\\/]|^(src|packages)[\\/](.*[\\/])?testing[\\/]/;

/** `sourcePaths` are those of a production bundle, relative to the project. */
export function assertNoDevSources(sourcePaths: readonly string[]): void {
  const devSources = sourcePaths.filter(source => DEV_ONLY_SOURCE.test(source));
  if (devSources.length > 0) {
    throw new Error(
      `bundle contains development code: ${devSources.join(', ')}`,
    );
  }
}
