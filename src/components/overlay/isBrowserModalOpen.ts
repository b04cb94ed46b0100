declare const document: {querySelector(selector: string): object | null};

/** Browsers only. A screen must not take the keyboard focus while a modal has it. */
export function isBrowserModalOpen(): boolean {
  return document.querySelector('[aria-modal]') !== null;
}
