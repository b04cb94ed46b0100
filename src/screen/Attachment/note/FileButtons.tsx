import {IconButton} from '../../../components/IconButton';
import {
  openActionMenu,
  type MenuAction,
} from '../../../components/overlay/openActionMenu';
import {showErrorToast} from '../../../components/overlay/toast';
import {usePlatform} from '../../../hooks/usePlatform';
import {captureWithPermission} from '../captureWithPermission';
import {useInsertFiles} from './useInsertFiles';

export function FileButtons() {
  const {pickers, permissions} = usePlatform();
  const insertFiles = useInsertFiles();
  const gallery = {
    label: 'Choose from gallery',
    pickFiles: () => pickers.pickFromGallery('photo'),
  };
  const imageActions: MenuAction[] = [
    {
      label: 'Take photo',
      icon: 'camera-outline',
      onPress: () =>
        captureWithPermission(permissions, {
          permissionName: 'camera',
          captureFiles: pickers.takePhoto,
          fallback: gallery,
        }).then(insertFiles),
    },
    {
      label: gallery.label,
      icon: 'image-multiple-outline',
      onPress: () => gallery.pickFiles().then(insertFiles),
    },
  ];
  return (
    <>
      <IconButton
        icon="image-outline"
        label="Add image"
        size={22}
        onPress={event =>
          openActionMenu({title: 'Add image', actions: imageActions}, event)
        }
      />
      <IconButton
        icon="paperclip"
        label="Attach file"
        size={22}
        onPress={() =>
          pickers
            .pickDocuments({isMultiple: true})
            .then(insertFiles, showErrorToast)
        }
      />
    </>
  );
}
