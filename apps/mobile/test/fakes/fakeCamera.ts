import { useEffect, useImperativeHandle } from 'react';
import type { Photo, ViewfinderProps } from '../../src/services/camera/camera';

export function createFakeCamera() {
  /** The URIs of the photos that have not been deleted. */
  const storedUris = new Set<string>();
  let photoCount = 0;

  async function createPhoto(): Promise<Photo> {
    const uri = `file:///cache/photo-${++photoCount}.jpg`;
    storedUris.add(uri);
    return {
      uri,
      appendToForm: (form, fieldName) => form.append(fieldName, uri),
      deleteFile: () => void storedUris.delete(uri),
    };
  }

  const takePhoto = jest.fn(createPhoto);

  function Viewfinder({ ref, onReady }: ViewfinderProps) {
    useEffect(() => onReady(), [onReady]);
    useImperativeHandle(ref, () => ({ takePhoto }));
    return null;
  }

  return {
    storedUris,
    takePhoto,
    Viewfinder,
    requestPermission: jest.fn(async () => true),
    pickPhoto: jest.fn<Promise<Photo | null>, []>(createPhoto),
    deleteTemporaryFiles: () => storedUris.clear(),
  };
}
