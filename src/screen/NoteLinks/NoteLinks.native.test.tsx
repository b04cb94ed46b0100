import {createId} from '@inkleaf/model/ids';
import {createNoteLink} from '@inkleaf/model/links';
import {screen} from '@testing-library/react-native';
import {renderApp} from '../../testing/renderApp';
import {createServerWithNotes} from '../Search/testing/createServerWithNotes';

it('lists the notes that link to the open note', async () => {
  const id = createId();
  await renderApp({
    server: createServerWithNotes([
      {id, title: 'Budget', text: ''},
      {title: 'Meeting', text: [{text: 'Budget', link: createNoteLink(id)}]},
      {title: 'Shopping', text: 'Budget'},
    ]),
    deepLink: `inkleaf://app/notes/${id}?panel=backlinks`,
  });
  expect(
    await screen.findByRole('button', {name: 'Meeting'}),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Shopping'})).toBeNull();
});
