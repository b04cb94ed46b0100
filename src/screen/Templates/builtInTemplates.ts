import {
  createBlock,
  type Block,
  type TextBlockType,
} from '@inkleaf/model/blocks';
import {convertMarkdownToBlocks} from '@inkleaf/model/conversion/markdownToBlocks';
import {format} from 'date-fns/format';
import {startOfISOWeek} from 'date-fns/startOfISOWeek';
import type {IconName} from '../../components/Icon';

interface BuiltInTemplate {
  name: string;
  icon: IconName;
  formatTitle(now: Date): string;
  /** By heading: the type of the empty block below it, or the columns of a table. */
  sections: Record<string, TextBlockType | string[]>;
}

export const BUILT_IN_TEMPLATES: readonly BuiltInTemplate[] = [
  {
    name: 'Meeting notes',
    icon: 'account-group-outline',
    formatTitle: now => `Meeting notes, ${format(now, 'd MMM yyyy')}`,
    sections: {
      Attendees: 'bulletItem',
      Agenda: 'orderedItem',
      Notes: 'paragraph',
      Decisions: 'bulletItem',
      'Action items': 'todo',
    },
  },
  {
    name: 'Weekly report',
    icon: 'calendar-week-outline',
    formatTitle: now =>
      `Weekly report, week of ${format(startOfISOWeek(now), 'd MMM yyyy')}`,
    sections: {
      Summary: 'paragraph',
      'Done this week': 'bulletItem',
      'In progress': 'bulletItem',
      Blockers: 'bulletItem',
      'Next week': 'todo',
    },
  },
  {
    name: 'Project plan',
    icon: 'flag-outline',
    formatTitle: () => 'Project plan',
    sections: {
      Goal: 'paragraph',
      Scope: 'bulletItem',
      Milestones: ['Milestone', 'Owner', 'Due'],
      Risks: 'bulletItem',
      'Next steps': 'todo',
    },
  },
];

function createTableBlocks(columns: string[]): Block[] {
  const rows = [
    columns,
    ...['-', ' ', ' '].map(cell => columns.map(() => cell)),
  ];
  return convertMarkdownToBlocks(
    rows.map(cells => `|${cells.join('|')}|`).join('\n'),
  );
}

export function createTemplateContent({
  formatTitle,
  sections,
}: BuiltInTemplate) {
  return {
    title: formatTitle(new Date()),
    blocks: Object.entries(sections).flatMap(([heading, content]) => [
      createBlock('heading', {text: heading, level: 2}),
      ...(Array.isArray(content)
        ? createTableBlocks(content)
        : [createBlock(content, {text: ''})]),
    ]),
  };
}
