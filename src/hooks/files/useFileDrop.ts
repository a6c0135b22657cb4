import type { PickedFile } from '@/services/files/FileService';

/** Only a browser receives dropped files. */
export function useFileDrop(_onDrop: (files: PickedFile[]) => void): {
  isAvailable: boolean;
  isDragging: boolean;
} {
  return { isAvailable: false, isDragging: false };
}
