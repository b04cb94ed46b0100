import {expect, it} from 'vitest';
import {linkSchema} from './linkSchema';

it.each([
  [' example.com/a?b=1 ', 'https://example.com/a?b=1'],
  ['wiki.example.com:8080/page', 'https://wiki.example.com:8080/page'],
  ['HTTP://example.com', 'HTTP://example.com'],
  ['mei@example.com', 'mailto:mei@example.com'],
  ['example.com/@mei', 'https://example.com/@mei'],
  ['tel:5550100', 'tel:5550100'],
])('completes %j to %j', (url, expectedUrl) => {
  expect(linkSchema.validateSync({url}).url).toBe(expectedUrl);
});

it.each([
  '',
  'https://',
  'two words',
  'javascript:alert(1)',
  'data:text/html,x',
])('rejects %j', url => {
  expect(linkSchema.isValidSync({url})).toBe(false);
});
