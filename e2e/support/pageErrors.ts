import type {BrowserContext} from '@playwright/test';

/** Appends the context's uncaught errors and Content Security Policy violations to `errors`. */
export async function collectPageErrors(
  context: BrowserContext,
  errors: string[],
) {
  context.on('weberror', webError => {
    const {stack, message} = webError.error();
    errors.push(stack || message);
  });
  await context.addInitScript(() => {
    document.addEventListener('securitypolicyviolation', event => {
      throw new Error(
        `CSP directive ${event.effectiveDirective} blocked ${event.blockedURI} in ${event.sourceFile}`,
      );
    });
  });
}
