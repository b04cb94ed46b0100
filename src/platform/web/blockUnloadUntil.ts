/** Makes the browser ask before it reloads or closes the tab, until `completion` settles. */
export async function blockUnloadUntil(
  completion: Promise<void>,
): Promise<void> {
  const blockUnload = (event: Event) => event.preventDefault();
  window.addEventListener('beforeunload', blockUnload);
  try {
    await completion;
  } finally {
    window.removeEventListener('beforeunload', blockUnload);
  }
}
