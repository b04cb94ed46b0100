/** The languages whose code is coloured. `id` and `aliases` are the names on a Markdown fence. */
// prettier-ignore
export const CODE_LANGUAGES = [
  {id: 'c', label: 'C', aliases: ['h']},
  {id: 'csharp', label: 'C#', aliases: ['c#', 'cs']},
  {id: 'cpp', label: 'C++', aliases: ['c++', 'cc', 'hpp']},
  {id: 'css', label: 'CSS', aliases: []},
  {id: 'diff', label: 'Diff', aliases: ['patch']},
  {id: 'dockerfile', label: 'Dockerfile', aliases: ['docker']},
  {id: 'go', label: 'Go', aliases: ['golang']},
  {id: 'html', label: 'HTML', aliases: ['htm']},
  {id: 'java', label: 'Java', aliases: []},
  {id: 'javascript', label: 'JavaScript', aliases: ['js', 'jsx', 'mjs']},
  {id: 'json', label: 'JSON', aliases: ['jsonc']},
  {id: 'kotlin', label: 'Kotlin', aliases: ['kt']},
  {id: 'python', label: 'Python', aliases: ['py']},
  {id: 'r', label: 'R', aliases: []},
  {id: 'ruby', label: 'Ruby', aliases: ['rb']},
  {id: 'rust', label: 'Rust', aliases: ['rs']},
  {id: 'shell', label: 'Shell', aliases: ['bash', 'sh', 'zsh']},
  {id: 'sql', label: 'SQL', aliases: []},
  {id: 'swift', label: 'Swift', aliases: []},
  {id: 'toml', label: 'TOML', aliases: []},
  {id: 'typescript', label: 'TypeScript', aliases: ['ts', 'tsx']},
  {id: 'xml', label: 'XML', aliases: ['svg']},
  {id: 'yaml', label: 'YAML', aliases: ['yml']},
] as const;

export type CodeLanguage = (typeof CODE_LANGUAGES)[number];

/** `field` is a code block's `language`, which can hold any JSON value. Its first word counts. */
export function findCodeLanguage(field: unknown): CodeLanguage | undefined {
  const name = typeof field === 'string' && field.toLowerCase().split(' ')[0];
  return CODE_LANGUAGES.find(
    ({id, aliases}) => id === name || aliases.some(alias => alias === name),
  );
}
