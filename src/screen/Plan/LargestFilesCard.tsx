import {Card} from '../../components/Card';
import {DividedRows} from '../../components/DividedRows';
import {QueryContent} from '../../components/QueryContent';
import {Text} from '../../components/Text';
import {StoredFileRow} from './StoredFileRow';
import {useLargestFiles} from './useLargestFiles';

export function LargestFilesCard() {
  return (
    <Card title="Largest files">
      <QueryContent query={useLargestFiles()}>
        {({files}) =>
          files.length === 0 ? (
            <Text color="textSecondary">
              No files yet. Photos and files that you add to notes count towards
              your storage; text doesn’t.
            </Text>
          ) : (
            <DividedRows>
              {files.map(file => (
                <StoredFileRow key={file.attachment.storageKey} file={file} />
              ))}
            </DividedRows>
          )
        }
      </QueryContent>
    </Card>
  );
}
