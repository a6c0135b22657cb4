import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from '@/domain/media/imageGeometry';

/** The size of the view that receives the handler as `onLayout`. A hidden screen keeps its last size. */
export function useMeasuredSize(): [Size | undefined, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size>();
  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    if (width === 0 || height === 0) return;
    setSize((current) =>
      current?.width === width && current.height === height ? current : { width, height },
    );
  }
  return [size, handleLayout];
}
