import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { toPickedFile } from '@/services/files/browserFile';
import type { PickedFile } from '@/services/files/FileService';

/** Receives the files that are dropped anywhere on the window while the screen is focused. */
export function useFileDrop(onDrop: (files: PickedFile[]) => void): {
  isAvailable: boolean;
  isDragging: boolean;
} {
  const isFocused = useIsFocused();
  const [isDragging, setIsDragging] = useState(false);
  const handleDrag = useEffectEvent((event: DragEvent) => {
    if (!event.dataTransfer?.types.includes('Files')) return;
    // Otherwise the browser leaves the app to show the file.
    event.preventDefault();
    setIsDragging(event.type === 'dragover' || (event.type === 'dragleave' && event.relatedTarget !== null));
    const { files } = event.dataTransfer;
    if (event.type === 'drop' && files.length > 0) onDrop(Array.from(files, toPickedFile));
  });

  useEffect(() => {
    if (!isFocused) return;
    const controller = new AbortController();
    for (const type of ['dragover', 'dragleave', 'drop'] as const) {
      window.addEventListener(type, (event) => handleDrag(event), { signal: controller.signal });
    }
    return () => controller.abort();
  }, [isFocused]);

  return { isAvailable: true, isDragging };
}
