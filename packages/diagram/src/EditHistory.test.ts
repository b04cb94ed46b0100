import {applyFieldChanges} from '@inkleaf/model/blockDiff';
import {expect, it} from 'vitest';
import {EditHistory} from './EditHistory';
import type {DiagramFields, FieldChanges} from './fields';

class TestEditor {
  readonly history = new EditHistory();

  constructor(public fields: DiagramFields = {}) {}

  applyChanges(changes: FieldChanges) {
    this.fields = applyFieldChanges(this.fields, changes);
    return this.fields;
  }

  applyOwnEdit(changes: FieldChanges, groupKey?: string) {
    this.history.recordEdit(this.fields, changes, groupKey);
    this.applyChanges(changes);
  }

  undoEdit = () => this.applyChanges(this.history.undoEdit(this.fields));
  redoEdit = () => this.applyChanges(this.history.redoEdit(this.fields));
}

it('undoes and redoes the keystrokes of a label as one step', () => {
  const editor = new TestEditor();
  editor.applyOwnEdit({'node:a': {}});
  editor.applyOwnEdit({'label:a': 'G'}, 'a');
  editor.applyOwnEdit({'label:a': 'Go'}, 'a');

  expect(editor.undoEdit()).toEqual({'node:a': {}});
  expect(editor.undoEdit()).toEqual({});
  expect(editor.history.canUndo()).toBe(false);
  editor.redoEdit();
  expect(editor.redoEdit()).toEqual({'node:a': {}, 'label:a': 'Go'});
});

it('clears the redo steps on a new edit', () => {
  const editor = new TestEditor();
  editor.applyOwnEdit({'node:a': {}});
  editor.undoEdit();
  editor.applyOwnEdit({'node:b': {}});
  expect(editor.history.canRedo()).toBe(false);
});

it('keeps a field that another user has changed since', () => {
  const editor = new TestEditor({'node:a': {x: 0}, 'node:b': {x: 0}});
  editor.applyOwnEdit({'node:a': {x: 1}, 'node:b': {x: 1}});
  editor.applyChanges({'node:b': {x: 2}});
  expect(editor.undoEdit()).toEqual({'node:a': {x: 0}, 'node:b': {x: 2}});
});

it('keeps a node that another user has labelled, and undoes the step before', () => {
  const editor = new TestEditor();
  editor.applyOwnEdit({'node:a': {}});
  editor.applyOwnEdit({'node:b': {}});
  editor.applyChanges({'label:b': 'remote'});
  expect(editor.undoEdit()).toEqual({'node:b': {}, 'label:b': 'remote'});
});

it('restores no label of a node that another user has deleted', () => {
  const editor = new TestEditor({'node:a': {}, 'label:a': 'text'});
  editor.applyOwnEdit({'label:a': null});
  editor.applyChanges({'node:a': null});
  expect(editor.undoEdit()).toEqual({});
});
