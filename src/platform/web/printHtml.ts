/** Prints from a frame, so that nothing of the app reaches the page. */
export async function printHtml(
  html: string,
  documentName: string,
): Promise<void> {
  const frame = document.createElement('iframe');
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  frame.style.cssText = 'position: fixed; visibility: hidden';
  frame.srcdoc = html;
  await new Promise(resolve => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  // Chromium names the PDF after the top document.
  const appTitle = document.title;
  document.title = documentName;
  frame.contentWindow?.addEventListener('afterprint', () => {
    document.title = appTitle;
    setTimeout(() => frame.remove());
  });
  frame.contentWindow?.print();
}
