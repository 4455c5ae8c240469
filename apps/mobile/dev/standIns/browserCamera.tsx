import { useEffect, useImperativeHandle, type ReactElement } from 'react';
import type { Camera, Photo, ViewfinderProps } from '../../src/services/camera/camera';
import { resizePhoto } from '../../src/services/camera/resizePhoto';
import { readBrowserSettings } from '../browserSettings';

function chooseImageFile(): Promise<File | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    input.onchange = () => resolve(input.files?.[0] ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

async function pickPhoto(): Promise<Photo | null> {
  const file = await chooseImageFile();
  if (!file) {
    return null;
  }
  const fileUri = URL.createObjectURL(file);
  const uri = await resizePhoto(fileUri).finally(() => URL.revokeObjectURL(fileUri));
  const blob = await (await fetch(uri)).blob();
  return {
    uri,
    appendToForm: (form, fieldName) => form.append(fieldName, blob, 'photo.jpg'),
    deleteFile: () => URL.revokeObjectURL(uri),
  };
}

/** Shows a plate in place of the live picture. Its shutter asks for an image file. */
function BrowserViewfinder({ ref, onReady }: ViewfinderProps): ReactElement {
  useEffect(() => onReady(), [onReady]);
  useImperativeHandle(ref, () => ({
    takePhoto: async () => (await pickPhoto()) ?? Promise.reject(new Error('No file was chosen')),
  }));

  return (
    <div
      style={{
        flex: 1,
        display: 'grid',
        placeItems: 'center',
        fontSize: 170,
        background: 'radial-gradient(#8A6A4F, #3B2B20)',
      }}
    >
      🍝
    </div>
  );
}

export const browserCamera: Camera = {
  requestPermission: async () => !readBrowserSettings().isCameraDenied,
  Viewfinder: BrowserViewfinder,
  pickPhoto,
  deleteTemporaryFiles: () => undefined,
};
