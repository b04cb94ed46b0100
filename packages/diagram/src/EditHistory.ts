import {applyFieldChanges, diffFields} from '@inkleaf/model/blockDiff';
import {dequal} from 'dequal/lite';
import {ELEMENT_KINDS, type DiagramFields, type FieldChanges} from './fields';

interface HistoryStep {
  changes: FieldChanges;
  inverseChanges: FieldChanges;
  groupKey?: string;
}

const MAX_STEP_COUNT = 200;

function createStep(fields: DiagramFields, changes: FieldChanges): HistoryStep {
  return {
    changes,
    inverseChanges: diffFields(applyFieldChanges(fields, changes), fields),
  };
}

function hasOrphanLabel(fields: DiagramFields, elementId = ''): boolean {
  return (
    `label:${elementId}` in fields &&
    !ELEMENT_KINDS.some(kind => `${kind}:${elementId}` in fields)
  );
}

/** Omits the fields that another user has changed since, and whatever would orphan a label. */
function getRevertingChanges(
  fields: DiagramFields,
  {changes, inverseChanges}: HistoryStep,
): FieldChanges {
  const entries = Object.entries(inverseChanges).filter(([fieldName]) =>
    dequal(fields[fieldName] ?? null, changes[fieldName]),
  );
  const revertedFields = applyFieldChanges(fields, Object.fromEntries(entries));
  return Object.fromEntries(
    Object.entries(diffFields(fields, revertedFields)).filter(
      ([fieldName]) => !hasOrphanLabel(revertedFields, fieldName.split(':')[1]),
    ),
  );
}

function revertLastStep(
  fields: DiagramFields,
  sourceSteps: HistoryStep[],
  targetSteps: HistoryStep[],
): FieldChanges {
  for (let step = sourceSteps.pop(); step; step = sourceSteps.pop()) {
    const changes = getRevertingChanges(fields, step);
    if (Object.keys(changes).length > 0) {
      targetSteps.push(createStep(fields, changes));
      return changes;
    }
  }
  return {};
}

/** Undo and redo of one user's edits. In each method, `fields` are the diagram's current fields. */
export class EditHistory {
  private undoSteps: HistoryStep[] = [];
  private redoSteps: HistoryStep[] = [];

  canUndo(): boolean {
    return this.undoSteps.length > 0;
  }

  canRedo(): boolean {
    return this.redoSteps.length > 0;
  }

  /** Consecutive edits with the same `groupKey`, such as a label's keystrokes, form one step. */
  recordEdit(
    fields: DiagramFields,
    changes: FieldChanges,
    groupKey?: string,
  ): void {
    const continuesGroup =
      groupKey !== undefined &&
      groupKey === this.undoSteps.at(-1)?.groupKey &&
      !this.canRedo();
    const groupStep = continuesGroup ? this.undoSteps.pop() : undefined;
    this.undoSteps = [
      ...this.undoSteps.slice(1 - MAX_STEP_COUNT),
      {
        changes: {...groupStep?.changes, ...changes},
        inverseChanges: {
          ...createStep(fields, changes).inverseChanges,
          ...groupStep?.inverseChanges,
        },
        groupKey,
      },
    ];
    this.redoSteps = [];
  }

  /** Returns the changes to submit. */
  undoEdit(fields: DiagramFields): FieldChanges {
    return revertLastStep(fields, this.undoSteps, this.redoSteps);
  }

  /** Returns the changes to submit. */
  redoEdit(fields: DiagramFields): FieldChanges {
    return revertLastStep(fields, this.redoSteps, this.undoSteps);
  }
}
