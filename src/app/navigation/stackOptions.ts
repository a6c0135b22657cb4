import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

export const STACK_SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  // From iOS 26 a rightward drag anywhere navigates back by default, also one that pans a photo or a model.
  fullScreenGestureEnabled: false,
};
