import {describe, it} from 'vitest';
import {createTableTuple, expectHtmlConversion} from './testing/contents';

function createWordItem(level, marker, text) {
  return `<p class=MsoListParagraph style='mso-list:l0 level${level} lfo1'><![if !supportLists]><span
    style='mso-list:Ignore'>${marker}<span>&nbsp;&nbsp; </span></span><![endif]>${text}<o:p></o:p></p>`;
}

describe('clipboard HTML', () => {
  it('E6: makes only the bold span of a Google Docs paste bold', () => {
    expectHtmlConversion(
      '<b style="font-weight:normal"><p>plain <span style="font-weight:700">key</span></p><p>next</p></b>',
      [
        ['paragraph', [{text: 'plain '}, {text: 'key', bold: true}]],
        ['paragraph', 'next'],
      ],
    );
  });

  it('reads a Google Docs checklist with a nested list', () => {
    expectHtmlConversion(
      `<ul><li role="checkbox" aria-checked="true" aria-level="1" style="text-decoration:line-through">
        <img src="https://a.test/box.png" aria-roledescription="checkbox"><p>a</p></li>
        <ul><li aria-level="2"><p>b</p></li></ul></ul>`,
      [
        ['todo', 'a', {done: true}],
        ['bulletItem', 'b', {indent: 1}],
      ],
    );
  });

  it('reads Word list paragraphs', () => {
    expectHtmlConversion(
      createWordItem(1, '4.', 'a') +
        createWordItem(2, 'i.', 'b') +
        createWordItem(2, 'ii.', 'c') +
        createWordItem(3, 'o', 'd') +
        createWordItem(1, '5.', 'e'),
      [
        ['orderedItem', 'a', {start: 4}],
        ['orderedItem', 'b', {indent: 1}],
        ['orderedItem', 'c', {indent: 1}],
        ['bulletItem', 'd', {indent: 2}],
        ['orderedItem', 'e'],
      ],
    );
  });

  it('joins the one-item lists of Word for the web', () => {
    expectHtmlConversion(
      '<ol start="1"><li data-aria-level="1">a</ol><ul><li data-aria-level="2">b</ul><ol start="2"><li data-aria-level="1">c<span class="EOP">&nbsp;</span></ol>',
      [
        ['orderedItem', 'a'],
        ['bulletItem', 'b', {indent: 1}],
        ['orderedItem', 'c'],
      ],
    );
  });

  it('keeps the columns of an Excel range with merged cells', () => {
    expectHtmlConversion(
      `<style><!-- .xl65 {font-weight:700;} --></style><table border=0><col span=3>
        <tr><td class=xl65 rowspan=2>a</td><td colspan=2>b</td></tr><tr><td>c</td><td align=right>4</td></tr></table>`,
      [
        createTableTuple(
          [
            [[{text: 'a', bold: true}], 'b'],
            ['', 'c', '4'],
          ],
          [null, null, 'right'],
        ),
      ],
    );
  });

  it('does not number the item in which Evernote wraps a nested list', () => {
    expectHtmlConversion(
      '<ol><li>a</li><li><ol><li>b</li></ol></li><li>c</li></ol>',
      [
        ['orderedItem', 'a'],
        ['orderedItem', 'b', {indent: 1}],
        ['orderedItem', 'c'],
      ],
    );
  });

  it('reads Notion to-dos', () => {
    expectHtmlConversion(
      '<ul><li>[x]  a</li></ul><ul class="to-do-list"><li><div class="checkbox checkbox-off"></div> <span>b</span></li></ul>',
      [
        ['todo', 'a', {done: true}],
        ['todo', 'b'],
      ],
    );
  });

  it('reads the class-based formatting of Apple Notes', () => {
    expectHtmlConversion(
      '<style>span.s1 {text-decoration: line-through}</style><p class="p1"><span class="s1">a</span></p>',
      [['paragraph', [{text: 'a', strike: true}]]],
    );
  });

  it('reads lines from VS Code as one code block', () => {
    expectHtmlConversion(
      '<div style="font-family: Menlo, monospace;white-space: pre;"><div><span>if a:</span></div><br><div>&nbsp; b()</div></div>',
      [['code', 'if a:\n\n  b()']],
    );
  });
});
