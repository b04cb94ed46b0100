import {act, renderHook} from '@testing-library/react-native';
import {createRef} from 'react';
import {useOptimisticRoute} from './useOptimisticRoute';

jest.mock('@react-navigation/native', () => ({useIsFocused: () => true}));

function renderRoute() {
  const ref = createRef();
  const openNote = jest.fn();
  const hook = renderHook(route => useOptimisticRoute(route, ref), {
    initialProps: {params: {noteId: 'first'}, openNote},
  });
  const switchNote = noteId => act(() => ref.current.switchNote({noteId}));
  return {...hook, openNote, switchNote};
}

it('navigates only to the last of two rows that are pressed before a paint', () => {
  const {result, openNote, switchNote} = renderRoute();
  switchNote('second');
  const secondRoute = result.current;
  switchNote('third');
  act(() => secondRoute.commitParams());
  act(() => result.current.commitParams());
  expect(openNote.mock.calls).toEqual([[{noteId: 'third'}]]);
});

it('drops a requested note when the route changes first', () => {
  const {result, rerender, openNote, switchNote} = renderRoute();
  switchNote('second');
  const nextRoute = {params: {noteId: 'third'}, openNote};
  rerender(nextRoute);
  expect(result.current).toBe(nextRoute);
});
