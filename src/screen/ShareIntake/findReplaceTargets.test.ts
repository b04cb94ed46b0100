import {expect, it} from 'vitest';
import {findReplaceTargets} from './findReplaceTargets';

function findIds(fileName, namesById, openedIds = []) {
  const attachments = Object.entries(namesById).map(([id, name]) => ({
    id,
    fileName: name,
    updatedAt: id,
  }));
  return findReplaceTargets(fileName, attachments, openedIds).map(({id}) => id);
}

it.each([
  'Résumé.docx',
  'résumé (1).DOCX',
  'Re\u0301sume\u0301 2.docx',
  'Résumé-3.docx',
  'Résumé - Copy (2).docx',
  'Copy of Résumé.docx',
  'Résumé_edited.doc',
])('matches %s to Résumé.docx', fileName => {
  expect(findIds(fileName, {a: 'Résumé.docx'})).toEqual(['a']);
});

it.each(['Résumé.pdf', 'Résumé 2027.docx', 'Résumés.docx'])(
  'does not match %s to Résumé.docx',
  fileName => {
    expect(findIds(fileName, {a: 'Résumé.docx'})).toEqual([]);
  },
);

it('ranks opened attachments first, and offers the last opened one under any name', () => {
  const namesById = {a: 'Plan.docx', b: 'Plan.docx', c: 'Budget.docx'};

  expect(findIds('Plan.docx', namesById)).toEqual(['b', 'a']);
  expect(findIds('Plan.docx', namesById, ['c', 'a'])).toEqual(['a', 'b', 'c']);
});
