import { CameraView, Camera as ExpoCamera } from 'expo-camera';
import { Directory, File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Camera, Photo, ViewfinderProps } from './camera';
import { resizePhoto } from './resizePhoto';

/** Where expo-camera, expo-image-picker and expo-image-manipulator write their files. */
const CACHE_DIRECTORY_NAMES = ['Camera', 'ImagePicker', 'ImageManipulator'];

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
}

/** `cachedUri` is the full-size copy that the camera or the picker wrote to the cache. */
async function createPhoto(cachedUri: string): Promise<Photo> {
  const uri = await resizePhoto(cachedUri).finally(() => deleteIfPresent(new File(cachedUri)));
  // axios sends through XMLHttpRequest, where React Native reads a file part from `uri`. The DOM's
  // types lack this form, and Android rejects a part without `type`.
  const filePart = { uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob;
  return {
    uri,
    appendToForm: (form, fieldName) => form.append(fieldName, filePart),
    deleteFile: () => deleteIfPresent(new File(uri)),
  };
}

function DeviceViewfinder({ ref, isTorchOn, onReady, onError }: ViewfinderProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const picture = await cameraRef.current?.takePictureAsync({ quality: 0.9 });
      if (!picture) {
        throw new Error('takePhoto was called without a mounted CameraView');
      }
      return createPhoto(picture.uri);
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      facing="back"
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const deviceCamera: Camera = {
  requestPermission: async () => (await ExpoCamera.requestCameraPermissionsAsync()).granted,

  Viewfinder: DeviceViewfinder,

  async pickPhoto() {
    const asset = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0];
    return asset ? createPhoto(asset.uri) : null;
  },

  deleteTemporaryFiles: () =>
    CACHE_DIRECTORY_NAMES.forEach((name) => deleteIfPresent(new Directory(Paths.cache, name))),
};
