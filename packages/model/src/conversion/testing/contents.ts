import {expect} from 'vitest';
import {createTable, createTableFields} from '../../table';
import {convertHtmlToBlocks} from '../htmlToBlocks';

/** Creates blocks from `[type, text or fields, fields]` tuples, with the ids `b0`, `b1`, and so on. */
export function createTestBlocks(...tuples) {
  return tuples.map(([type, textOrFields = {}, otherFields = {}], index) => {
    const isText =
      typeof textOrFields === 'string' || Array.isArray(textOrFields);
    const fields = isText ? {text: textOrFields} : textOrFields;
    return {id: `b${index}`, type, fields: {...fields, ...otherFields}};
  });
}

export function removeIds(blocks) {
  return blocks.map(({type, fields}) => ({type, fields}));
}

/** Like `createTestBlocks`, without ids. */
export function createTestContents(...tuples) {
  return removeIds(createTestBlocks(...tuples));
}

export function createTableTuple(cellRows, alignments = []) {
  return ['table', createTableFields(createTable(cellRows, alignments))];
}

export function expectHtmlConversion(html, expectedTuples, options = {}) {
  expect(removeIds(convertHtmlToBlocks(html, options))).toEqual(
    createTestContents(...expectedTuples),
  );
}
