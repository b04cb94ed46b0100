const ACCENTED_TEXT = 'Crème à Łódź';
const PUNCTUATED_TEXT = 'build_cache v2.10.1 C++';

/** A label, a body, a query and the expected highlights; without highlights, the body must not match. */
export const MATCH_CASES: [string, string, string, string[]][] = [
  ['Q1: Chinese word', '下周讨论预算方案', '预算', ['预算']],
  ['Q1: Chinese character', '下周讨论预算方案', '算', ['算']],
  ['Q1: separated bigrams', '预算和算方', '预算方', []],
  ['Chinese word across punctuation', '不要干预。算了', '预算', []],
  ['Chinese word across brackets', '「干预」「算法」', '预算', []],
  ['Chinese word across paragraphs', '干预\n\n算法', '预算', []],
  ['Korean word across a space', '연예 산업', '예산', []],
  ['Korean phrase', '다음 주 예산', '"다음 주"', ['다음 주']],
  ['punctuated Chinese phrase', '好，走吧', '"好,走"', ['好，走']],
  ['spaces around Latin', '使用 React 开发', '用React开', ['用 React 开']],
  ['zero-width space', 'งบ\u200bประมาณ', 'งบประมาณ', ['งบ\u200bประมาณ']],
  ['break token as a query', '干预。算了', '\uffe4', []],
  ['word across passages', `${'文'.repeat(3999)}预算`, '预算', ['预算']],
  ['punctuation ending a passage', `${'文'.repeat(3998)}预。算`, '预算', []],
  ['punctuation starting a passage', `${'文'.repeat(3999)}预。算`, '预算', []],
  ['Q2: NFC', ACCENTED_TEXT, 'creme lodz', ['Crème', 'Łódź']],
  [
    'Q2: NFD',
    ACCENTED_TEXT.normalize('NFD'),
    'creme lodz',
    ['Crème', 'Łódź'].map(word => word.normalize('NFD')),
  ],
  ['Q2: accented query', 'creme', 'CRÈME', ['creme']],
  ['Q3: underscore', PUNCTUATED_TEXT, 'build_cache', ['build_cache']],
  ['Q3: version', PUNCTUATED_TEXT, 'v2.10.1', ['v2.10.1']],
  ['Q3: C++', PUNCTUATED_TEXT, 'C++', ['C++']],
  ['Q3: lone quote', PUNCTUATED_TEXT, '"', []],
  ['Q3: percent sign', PUNCTUATED_TEXT, '%', []],
  ['Q3: query operators', PUNCTUATED_TEXT, "!(cache:* | '\\ &", ['cache']],
  ['C++ is not C', 'C and C#', 'C++', []],
  ['Japanese', '来週のミーティングで', 'ﾐｰﾃｨﾝｸﾞ', ['ミーティング']],
  ['kana voicing', 'かき', 'がき', []],
  ['Korean', '다음주예산을 논의', '예산', ['예산']],
  ['Thai', 'ประชุมงบประมาณพรุ่งนี้', 'งบประมาณ', ['งบประมาณ']],
  ['Latin inside Chinese', '使用React开发', 'react', ['React']],
  ['Indic vowels', 'किताब', 'कताब', []],
  ['Arabic vowel points', 'هذا كِتَاب', 'كتاب', ['كِتَاب']],
  ['expanding folds', 'Straße ﬁnal Œuvre', 'oeuvre final', ['ﬁnal', 'Œuvre']],
  ['final sigma', 'ΟΔΌΣ', 'οδος', ['ΟΔΌΣ']],
  ['soft hyphen', 'quar\u00adterly', 'quarterly', ['quar\u00adterly']],
  ['emoji', '😀 ship 🚀', '🚀', ['🚀']],
  ['prefixes', 'Quarterly planning', 'plan quart', ['Quarterly', 'planning']],
  ['short trailing prefix', 'red fox', 'red f', ['red', 'fox']],
  ['word interior', 'quarterly', 'arter', []],
  ['missing word', 'red fox', 'red dog', []],
  ['phrase', 'fox, red\nfox', '“red fox”', ['red fox']],
  ['phrase order', 'fox red', '"red fox"', []],
  ['quoted whole word', 'planning', '"plan"', []],
  ['unclosed quote', 'red fox', '"red f', ['red fox']],
  ['long word', `${'x'.repeat(5000)} end`, 'end', ['end']],
  [
    'phrase across passages',
    `${'😀 '.repeat(1332)}first second`,
    '"first second"',
    ['first second'],
  ],
  [
    'later passage',
    `${'𠮷 '.repeat(5000)}target ${'a '.repeat(5000)}`,
    'target',
    ['target'],
  ],
];

export function getHighlights({results}) {
  return results.flatMap(({snippet, highlightRanges}) =>
    highlightRanges.map(({start, end}) => snippet.slice(start, end)),
  );
}

export function getTitles({results}) {
  return results.map(result => result.title);
}
