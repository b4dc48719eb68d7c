/* eslint-disable @typescript-eslint/no-require-imports --
   Each root must load only on its platform, and Metro cannot serve `import()` from this project. */
import type { CanvasKit } from 'canvaskit-wasm';
import { registerRootComponent } from 'expo';
import { AccessibilityInfo, Platform } from 'react-native';

/** Defined by the script tag in public/index.html. */
declare function CanvasKitInit(): Promise<CanvasKit>;

async function startPreview(): Promise<void> {
  // Skia reads this global when it is first imported.
  Object.assign(globalThis, { CanvasKit: await CanvasKitInit() });
  // React Native Web takes the window width from here. The body is the phone-sized frame.
  Object.defineProperty(window.visualViewport, 'width', { get: () => document.body.clientWidth });
  // React Native Web lacks this function.
  AccessibilityInfo.sendAccessibilityEvent = () => {};
  // React Native Web always reports a screen reader.
  AccessibilityInfo.isScreenReaderEnabled = async () => false;
  registerRootComponent(require('./preview/PreviewRoot').PreviewRoot);
}

if (Platform.OS === 'web') {
  void startPreview();
} else {
  registerRootComponent(require('./PhoneRoot').PhoneRoot);
}
