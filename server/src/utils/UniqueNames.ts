import {getNameKey, truncateText} from '@inkleaf/model/names';

/** Issues names that are unique among siblings, whatever their case, in amortized constant time. */
export class UniqueNames {
  private readonly lastCopyNumbers = new Map<string, number>();

  constructor(private readonly maxLength = Infinity) {}

  /** Returns `stem` and `extension`, with " (2)", " (3)" and so on between them if the name is taken. */
  claimName(parentKey: string, stem: string, extension = ''): string {
    const formatName = (copyNumber: number) => {
      const suffix = (copyNumber > 1 ? ` (${copyNumber})` : '') + extension;
      return (
        truncateText(stem, this.maxLength - suffix.length).trimEnd() + suffix
      );
    };
    const getKey = (copyNumber: number) =>
      `${parentKey}/${getNameKey(formatName(copyNumber))}`;
    let copyNumber = this.lastCopyNumbers.get(getKey(1)) ?? 1;
    while (this.lastCopyNumbers.has(getKey(copyNumber))) {
      copyNumber++;
    }
    this.lastCopyNumbers.set(getKey(copyNumber), 1).set(getKey(1), copyNumber);
    return formatName(copyNumber);
  }
}
