import {Card} from '../../components/Card';
import {DividedRows} from '../../components/DividedRows';
import type {IconName} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {Text} from '../../components/Text';

const SOURCES: {name: string; icon: IconName; instructions: string}[] = [
  {
    name: 'Evernote',
    icon: 'elephant',
    instructions:
      'Export each notebook as an .enex file. Zip several to get a folder for each.',
  },
  {
    name: 'Notion',
    icon: 'alpha-n-box-outline',
    instructions:
      'Export as Markdown & CSV or HTML, and choose the zip as it is.',
  },
  {
    name: 'Obsidian',
    icon: 'diamond-stone',
    instructions: 'Zip your vault’s folder.',
  },
  {
    name: 'Joplin',
    icon: 'alpha-j-box-outline',
    instructions: 'Choose File › Export all › JEX.',
  },
  {
    name: 'Markdown, text and HTML',
    icon: 'language-markdown-outline',
    instructions: 'Choose the files, or zip them with their pictures.',
  },
  {
    name: 'Inkleaf',
    icon: 'leaf',
    instructions: 'Choose a zip from Settings › Export.',
  },
];

export function SourcesCard() {
  return (
    <Card title="What you can import">
      <DividedRows>
        {SOURCES.map(({name, icon, instructions}) => (
          <ListRow key={name} title={name} icon={icon}>
            <Text variant="caption" color="textSecondary">
              {instructions}
            </Text>
          </ListRow>
        ))}
      </DividedRows>
    </Card>
  );
}
