/** A range of UTF-16 code units; `end` is exclusive. */
export interface OffsetRange {
  start: number;
  end: number;
}

const LETTER_FOLDS: Record<string, string> = {
  ß: 'ss',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  æ: 'ae',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
  '’': "'",
};

/** Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel points, the tatweel and invisible characters. */
const IGNORED_PATTERN =
  /[\u0300-\u036f]|[\u0591-\u05bd]|[\u05c1\u05c2]|[\u064b-\u065f]|[\ufe00-\ufe0f]|[\u00ad\u0640\u2060]/g;

/** A character with its combining marks, or one that is neither ASCII nor a common ideograph. */
const FOLDABLE_CLUSTER_PATTERN =
  /[^][\p{M}\u1160-\u11ff\uff9e\uff9f]{1,30}|[^\p{ASCII}\u4e00-\u9fff]/gu;
const NON_ASCII_PATTERN = /[\u0080-\uffff]/;

/** Holds single code units only, which bounds its size. */
const foldedCharacters = new Map<string, string>();

function foldCluster(cluster: string): string {
  let foldedCluster = foldedCharacters.get(cluster);
  if (foldedCluster === undefined) {
    const letters = cluster
      .normalize('NFKD')
      .toLowerCase()
      .replace(IGNORED_PATTERN, '')
      .normalize('NFC');
    foldedCluster = LETTER_FOLDS[letters] ?? letters;
    if (cluster.length === 1) {
      foldedCharacters.set(cluster, foldedCluster);
    }
  }
  return foldedCluster;
}

/** Removes case, accents, ligatures and character width. Keeps Hangul syllables, kana voicing and Indic vowels. */
export function foldText(text: string): string {
  return NON_ASCII_PATTERN.test(text)
    ? text.replace(FOLDABLE_CLUSTER_PATTERN, foldCluster).toLowerCase()
    : text.toLowerCase();
}

/** Returns the clusters whose length changes when folded, with their ranges before and after. */
function listResizedClusters(text: string) {
  const clusters: {source: OffsetRange; folded: OffsetRange}[] = [];
  if (!NON_ASCII_PATTERN.test(text)) {
    return clusters;
  }
  let shift = 0;
  for (const {0: cluster, index} of text.matchAll(FOLDABLE_CLUSTER_PATTERN)) {
    const {length} = foldCluster(cluster);
    if (length !== cluster.length) {
      clusters.push({
        source: {start: index, end: index + cluster.length},
        folded: {start: index + shift, end: index + shift + length},
      });
      shift += length - cluster.length;
    }
  }
  return clusters;
}

/** Maps ascending, disjoint ranges of `foldText(text)` to the ranges of `text` that produced them. */
export function mapFoldedRanges(
  text: string,
  foldedRanges: readonly OffsetRange[],
): OffsetRange[] {
  const clusters = foldedRanges.length > 0 ? listResizedClusters(text) : [];
  let clusterIndex = 0;
  let shift = 0;

  function mapCodeUnit(offset: number): OffsetRange {
    let cluster = clusters[clusterIndex];
    while (cluster && cluster.folded.end <= offset) {
      shift = cluster.source.end - cluster.folded.end;
      cluster = clusters[++clusterIndex];
    }
    return cluster && cluster.folded.start <= offset
      ? cluster.source
      : {start: offset + shift, end: offset + shift + 1};
  }

  return foldedRanges.map(({start, end}) => ({
    start: mapCodeUnit(start).start,
    end: mapCodeUnit(end - 1).end,
  }));
}
