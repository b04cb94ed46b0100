import {format} from 'node:util';

const messages: string[] = [];

/** Records each `console.error` and `console.warn` call, which is still printed with its stack. */
export function recordConsoleWarnings() {
  for (const methodName of ['error', 'warn']) {
    const printMessage = console[methodName].bind(console);
    console[methodName] = (...values) => {
      messages.push(`console.${methodName}: ${format(...values)}`);
      printMessage(...values);
    };
  }
}

export function assertNoConsoleWarnings() {
  expect(messages.splice(0)).toEqual([]);
}
