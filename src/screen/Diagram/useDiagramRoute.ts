import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {
  createPushParamsAction,
  hasPushedParams,
} from '../../navigation/paramsHistory';
import {useNote} from '../Note/NoteContext';

const PANEL_NAME = 'diagram';

/** The open diagram is a pair of the note's route params, so the note and its session stay mounted. */
export function useDiagramRoute() {
  const {route, editor} = useNote();
  const navigation = useNavigation();
  const isOpen = useIsFocused() && route.params.panel === PANEL_NAME;
  return {
    diagramId: isOpen ? route.params.itemId : undefined,
    openDiagram(blockId: string) {
      editor.runCommand({name: 'blur'});
      navigation.dispatch(
        createPushParamsAction({
          ...route.params,
          panel: PANEL_NAME,
          itemId: blockId,
        }),
      );
    },
    closeDiagram: useCallback(() => {
      const state = navigation.getState();
      if (state && hasPushedParams(state)) {
        navigation.goBack();
      } else {
        route.setParams({panel: undefined, itemId: undefined});
      }
    }, [navigation, route]),
  };
}
