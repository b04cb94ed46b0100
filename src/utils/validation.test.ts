import {expect, it} from 'vitest';
import {codeSchema, emailSchema, serverUrlSchema} from './validation';

it.each([
  [' 123 456 ', '123456', codeSchema],
  ['１２３４５６', '123456', codeSchema],
  [' zoë+notes@example.com ', 'zoë+notes@example.com', emailSchema],
  [
    'https://notes.example.com/app/ ',
    'https://notes.example.com',
    serverUrlSchema,
  ],
  ['http://192.168.1.20:3000/', 'http://192.168.1.20:3000', serverUrlSchema],
])('accepts %j as %j', (input, expectedValue, schema) => {
  expect(schema.validateSync(input)).toBe(expectedValue);
});

it.each([
  ['12345', codeSchema],
  ['mei at example.com', emailSchema],
  ['ftp://notes.example.com', serverUrlSchema],
  ['https://', serverUrlSchema],
])('rejects %j', (input, schema) => {
  expect(schema.isValidSync(input)).toBe(false);
});
