import { useEffect } from 'react';
import { useServices } from './useServices';

/** Deletes exported and picked files from the cache when a session starts and when it ends. */
export function useTemporaryFileCleanup(): void {
  const { documents } = useServices();
  useEffect(() => {
    void documents.deleteTemporaryFiles();
    return () => void documents.deleteTemporaryFiles();
  }, [documents]);
}
