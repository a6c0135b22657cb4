import { type PropsWithChildren, type ReactElement, useEffect, useLayoutEffect, useState } from 'react';
import { Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

/** How long a window still counts as open after it unmounts. An unmounted Modal reports no `onDismiss`. */
const DISMISSAL_DURATION_MS = 300;

let openWindowCount = 0;

function useIsFirstWindow(): boolean {
  const [isFirstWindow] = useState(openWindowCount === 0);
  useLayoutEffect(() => {
    openWindowCount += 1;
    return () => void setTimeout(() => (openWindowCount -= 1), DISMISSAL_DURATION_MS);
  }, []);
  return isFirstWindow;
}

/** react-native-web records the focused element after mounting, when a field with `autoFocus` has already taken it. */
function useFocusRestoration(): void {
  const [openingElement] = useState(() => (Platform.OS === 'web' ? globalThis.document.activeElement : null));
  useEffect(() => {
    if (!openingElement) return undefined;
    return () => {
      const { activeElement, body } = openingElement.ownerDocument;
      if (activeElement === body) (openingElement as HTMLElement).focus({ preventScroll: true });
    };
  }, [openingElement]);
}

interface ModalWindowProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
}

/**
 * A transparent window above the app. On iOS a Modal is a view controller: UIKit refuses to present one beside
 * another, and dismissing two at once leaves the lower one blocking every touch. Each further window is therefore a
 * plain overlay there. An overlay also covers system sheets, so only a first window can open a picker or share sheet.
 */
export function ModalWindow({ title, onClose, children }: ModalWindowProps): ReactElement {
  const isFirstWindow = useIsFirstWindow();
  useFocusRestoration();
  if (Platform.OS === 'ios' && !isFirstWindow) {
    return (
      <FullWindowOverlay>
        <View
          style={styles.overlay}
          onAccessibilityEscape={onClose}
          // A touch would otherwise bubble to a control that contains this element.
          onStartShouldSetResponder={() => true}
        >
          {children}
        </View>
      </FullWindowOverlay>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}

const styles = StyleSheet.create({ overlay: { flex: 1 } });
