import {useQuery} from '@tanstack/react-query';
import {useMemo} from 'react';

async function importHighlighter() {
  return (await import('@inkleaf/editor/code/highlightHtml')).highlightHtml;
}

/** Code stays plain until the tokenizer has loaded, which starts with the first block that names a language. */
export function useHighlightedHtml(html: string): string {
  const {data: highlightHtml} = useQuery({
    queryKey: ['codeHighlighter'],
    queryFn: importHighlighter,
    enabled: html.includes('<code class="language-'),
    networkMode: 'always',
    staleTime: Infinity,
  });
  return useMemo(() => highlightHtml?.(html) ?? html, [highlightHtml, html]);
}
