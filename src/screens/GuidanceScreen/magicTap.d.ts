import 'react-native';

declare module 'react-native' {
  interface ViewProps {
    /** Enables `onMagicTap` on the New Architecture. See patches/react-native+*.patch. */
    onAccessibilityMagicTap?: () => void;
  }
}
