import {diffBlockRange} from '@inkleaf/model/blockDiff';
import {createBlock, getStringField, type Block} from '@inkleaf/model/blocks';
import {parseEmbedReference} from '@inkleaf/model/conversion/embedReference';
import {getSourceLine} from '@inkleaf/model/conversion/sourceBlocks';
import type {BlockOp} from '@inkleaf/model/ops';
import type {ChangeSet, Text} from '@codemirror/state';

interface Line {
  text: string;
  block: Block;
}

/** Zero-based line indexes; ends are exclusive. */
interface Hunk {
  beforeStart: number;
  beforeEnd: number;
  afterStart: number;
  afterEnd: number;
}

/** The carriage return of a CRLF line is kept in the block and is not shown. */
export function getLineText(block: Block): string {
  return getSourceLine(block).replace(/\r$/, '');
}

/** Narrows a hunk to the lines that differ, so a line keeps its id when Enter is pressed before it. */
function trimHunk(hunk: Hunk, before: Text, after: Text): Hunk {
  const hasLines = () =>
    hunk.beforeStart < hunk.beforeEnd && hunk.afterStart < hunk.afterEnd;
  while (
    hasLines() &&
    before.line(hunk.beforeStart + 1).text ===
      after.line(hunk.afterStart + 1).text
  ) {
    hunk.beforeStart++;
    hunk.afterStart++;
  }
  while (
    hasLines() &&
    before.line(hunk.beforeEnd).text === after.line(hunk.afterEnd).text
  ) {
    hunk.beforeEnd--;
    hunk.afterEnd--;
  }
  return hunk;
}

function findHunks(changes: ChangeSet, before: Text, after: Text): Hunk[] {
  const hunks: Hunk[] = [];
  changes.iterChangedRanges((beforeFrom, beforeTo, afterFrom, afterTo) => {
    const beforeStart = before.lineAt(beforeFrom).number - 1;
    const ends = {
      beforeEnd: before.lineAt(beforeTo).number,
      afterEnd: after.lineAt(afterTo).number,
    };
    const previous = hunks.at(-1);
    if (previous && previous.beforeEnd > beforeStart) {
      Object.assign(previous, ends);
    } else {
      hunks.push({
        beforeStart,
        afterStart: after.lineAt(afterFrom).number - 1,
        ...ends,
      });
    }
  });
  return hunks.map(hunk => trimHunk(hunk, before, after));
}

function setLineText(block: Block, text: string): Block {
  const lineEnd = getStringField(block, 'text')?.endsWith('\r') ? '\r' : '';
  return {...block, fields: {...block.fields, text: text + lineEnd}};
}

/** Blocks by the text of their line. Blank lines are interchangeable and are not kept. */
class BlockPool {
  private readonly blocksByText = new Map<string, Block[]>();

  addLine({text, block}: Line): void {
    const blocks = this.blocksByText.get(text);
    if (blocks) {
      blocks.push(block);
    } else if (text.trim() !== '') {
      this.blocksByText.set(text, [block]);
    }
  }

  takeBlock(text: string): Block | undefined {
    return this.blocksByText.get(text)?.shift();
  }

  getBlocks(): Block[] {
    return [...this.blocksByText.values()].flat();
  }

  removeBlocks(blockIds: ReadonlySet<string>): void {
    for (const [text, blocks] of this.blocksByText) {
      this.blocksByText.set(
        text,
        blocks.filter(block => !blockIds.has(block.id)),
      );
    }
  }
}

/** The block of each line of a Markdown document. */
export class LineModel {
  /** A line that returns by paste or undo takes its id and fields from here. */
  private readonly detachedBlocks = new BlockPool();

  constructor(public blocks: readonly Block[]) {}

  setBlocks(blocks: readonly Block[]): void {
    this.blocks = blocks;
    this.detachedBlocks.removeBlocks(new Set(blocks.map(block => block.id)));
  }

  /** `lineNumber` starts at 1, as in CodeMirror. */
  getBlock(lineNumber: number): Block {
    const block = this.blocks[lineNumber - 1];
    if (!block) {
      throw new RangeError(
        `lineNumber ${lineNumber} exceeds the line count ${this.blocks.length}`,
      );
    }
    return block;
  }

  findLineNumber(blockId: string): number | undefined {
    return (
      this.blocks.findIndex(block => block.id === blockId) + 1 || undefined
    );
  }

  isEmbedLine(lineNumber: number): boolean {
    return this.getBlock(lineNumber).type !== 'sourceLine';
  }

  /** Returns the source of `blocks`. When it is inserted, its lines become these blocks. */
  reserveBlocks(blocks: readonly Block[]): string {
    const lines = blocks.map(block => ({block, text: getLineText(block)}));
    lines.forEach(line => this.detachedBlocks.addLine(line));
    return lines.map(line => line.text).join('\n');
  }

  /** Follows a local edit from `before` to `after` and returns its ops. */
  applyChanges(changes: ChangeSet, before: Text, after: Text): BlockOp[] {
    const movedBlocks = new BlockPool();
    const hunks = findHunks(changes, before, after).map(hunk => {
      const oldLines = this.blocks
        .slice(hunk.beforeStart, hunk.beforeEnd)
        .map((block, index) => ({
          block,
          text: before.line(hunk.beforeStart + index + 1).text,
        }));
      oldLines.forEach(line => movedBlocks.addLine(line));
      const newLines: {text: string; block?: Block}[] = Array.from(
        {length: hunk.afterEnd - hunk.afterStart},
        (_, index) => ({text: after.line(hunk.afterStart + index + 1).text}),
      );
      return {...hunk, oldLines, newLines};
    });

    const retainedBlocks = new Set<Block | undefined>();
    for (const line of hunks.flatMap(hunk => hunk.newLines)) {
      line.block = movedBlocks.takeBlock(line.text);
      retainedBlocks.add(line.block);
    }

    const startIndex = hunks[0]?.beforeStart ?? 0;
    let endIndex = startIndex;
    const changedBlocks = hunks.flatMap(
      ({beforeStart, beforeEnd, oldLines, newLines}) => {
        const unchangedBlocks = this.blocks.slice(endIndex, beforeStart);
        const candidates = oldLines
          .filter(line => !retainedBlocks.has(line.block))
          .reverse();
        const blocks = newLines.map(
          line => line.block ?? this.assignBlock(line.text, candidates),
        );
        candidates.reverse().forEach(line => this.detachedBlocks.addLine(line));
        endIndex = beforeEnd;
        return unchangedBlocks.concat(blocks);
      },
    );

    const previousBlocks = this.blocks;
    this.blocks = previousBlocks
      .slice(0, startIndex)
      .concat(changedBlocks, previousBlocks.slice(endIndex));
    return diffBlockRange(
      previousBlocks.slice(startIndex, endIndex),
      changedBlocks,
      previousBlocks[startIndex - 1]?.id ?? null,
    );
  }

  /** Returns the block of a changed line. `candidates` is a stack of the lines that it may continue. */
  private assignBlock(text: string, candidates: Line[]): Block {
    const embed = parseEmbedReference(text, blockId =>
      [...this.blocks, ...this.detachedBlocks.getBlocks()].find(
        block => block.id === blockId,
      ),
    );
    if (embed) {
      return (
        this.detachedBlocks.takeBlock(text) ??
        createBlock(embed.type, embed.fields)
      );
    }
    const candidate = candidates.at(-1);
    // An assignee and a due date go with the text that is cut, not with the emptied line.
    const canContinue =
      candidate?.block.type === 'sourceLine' &&
      (text !== '' || Object.keys(candidate.block.fields).length <= 1);
    const returningBlock =
      canContinue && candidate.text !== ''
        ? undefined
        : this.detachedBlocks.takeBlock(text);
    if (returningBlock || !canContinue) {
      return returningBlock ?? createBlock('sourceLine', {text});
    }
    candidates.pop();
    return setLineText(candidate.block, text);
  }
}
