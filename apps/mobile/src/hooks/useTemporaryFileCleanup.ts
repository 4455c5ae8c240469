import { useEffect } from 'react';
import { useServices } from './useServices';

/** Deletes exports, picked files and photos from the cache when a session starts and when it ends. */
export function useTemporaryFileCleanup(): void {
  const { camera, documents } = useServices();
  useEffect(() => {
    function deleteFiles(): void {
      void camera.deleteTemporaryFiles();
      void documents.deleteTemporaryFiles();
    }
    deleteFiles();
    return deleteFiles;
  }, [camera, documents]);
}
