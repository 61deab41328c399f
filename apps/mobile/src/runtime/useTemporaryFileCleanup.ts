import { useEffect } from 'react';

import { useRuntime } from './RuntimeContext';

/** Deletes cached reports, exports and import copies at launch and at sign-out. */
export function useTemporaryFileCleanup(): void {
  const { fileSharer, session } = useRuntime();

  useEffect(() => {
    function deleteTemporaryFiles() {
      try {
        fileSharer.deleteTemporaryFiles();
      } catch (error) {
        // A failure must not block launch or sign-out. The next launch retries.
        console.warn('deleteTemporaryFiles failed', error);
      }
    }

    deleteTemporaryFiles();
    return session.addEraseHandler(deleteTemporaryFiles);
  }, [fileSharer, session]);
}
