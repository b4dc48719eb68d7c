import { BlurTargetView } from 'expo-blur';
import uniqueId from 'lodash/uniqueId';
import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useMemo,
  useRef,
  useState,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { SheetScrim } from '@/components/SheetScrim';
import { useRequiredContext } from '@/hooks/useRequiredContext';

type SheetControls = {
  /** Shows `sheet`, an element that renders a `BottomSheet`, above the screen and other sheets. */
  openSheet: (sheet: ReactNode) => void;
  /** Closes the topmost sheet. */
  closeSheet: () => void;
};

const SheetContext = createContext<SheetControls | null>(null);

/**
 * Sheets are ordinary views instead of native modals, because iOS cannot present the camera or a
 * share sheet while a modal is being dismissed.
 */
export function SheetProvider({ children }: PropsWithChildren): ReactNode {
  const [stack, setStack] = useState<{ key: string; sheet: ReactNode }[]>([]);
  const blurTargetRef = useRef<View>(null);
  const controls = useMemo<SheetControls>(
    () => ({
      openSheet(sheet) {
        Keyboard.dismiss();
        const entry = { key: uniqueId(), sheet };
        setStack((entries) => [...entries, entry]);
      },
      closeSheet() {
        Keyboard.dismiss();
        setStack((entries) => entries.slice(0, -1));
      },
    }),
    [],
  );

  return (
    <SheetContext value={controls}>
      <View style={styles.content} aria-hidden={stack.length > 0} collapsable={false}>
        <BlurTargetView ref={blurTargetRef} style={styles.content}>
          {children}
        </BlurTargetView>
      </View>
      {stack.map(({ key, sheet }, index) => (
        <View
          key={key}
          style={StyleSheet.absoluteFill}
          aria-hidden={index < stack.length - 1}
          collapsable={false}
        >
          <SheetScrim blurTargetRef={blurTargetRef} />
          {sheet}
        </View>
      ))}
    </SheetContext>
  );
}

export function useSheet(): SheetControls {
  return useRequiredContext(SheetContext, 'SheetContext');
}

const styles = StyleSheet.create({ content: { flex: 1 } });
