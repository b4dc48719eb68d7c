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

import { DoubleTapGuard } from '@/components/DoubleTapGuard';
import { SheetScrim } from '@/components/SheetScrim';
import { useRequiredContext } from '@/hooks/useRequiredContext';

type SheetControls = {
  /** Shows `sheet`, an element that renders a `BottomSheet`, above the screen and other sheets. */
  openSheet: (sheet: ReactNode) => void;
  /** Closes the sheet that contains the calling component, and never another one. */
  closeSheet: () => void;
};

type SheetEntry = { key: string; sheet: ReactNode; controls: SheetControls };

const SheetContext = createContext<SheetControls | null>(null);

/**
 * Sheets are ordinary views instead of native modals, because iOS cannot present the camera or a
 * share sheet while a modal is being dismissed.
 */
export function SheetProvider({ children }: PropsWithChildren): ReactNode {
  const [stack, setStack] = useState<SheetEntry[]>([]);
  const blurTargetRef = useRef<View>(null);
  const screenControls = useMemo(() => {
    function createControls(sheetKey?: string): SheetControls {
      return {
        openSheet(sheet) {
          Keyboard.dismiss();
          const key = uniqueId();
          setStack((entries) => [...entries, { key, sheet, controls: createControls(key) }]);
        },
        closeSheet() {
          Keyboard.dismiss();
          setStack((entries) => entries.filter(({ key }) => key !== sheetKey));
        },
      };
    }
    return createControls();
  }, []);

  return (
    <SheetContext value={screenControls}>
      <View style={styles.content} aria-hidden={stack.length > 0} collapsable={false}>
        <BlurTargetView ref={blurTargetRef} style={styles.content}>
          {children}
        </BlurTargetView>
      </View>
      {stack.map(({ key, sheet, controls }, index) => (
        <View
          key={key}
          style={StyleSheet.absoluteFill}
          aria-hidden={index < stack.length - 1}
          collapsable={false}
        >
          <SheetScrim blurTargetRef={blurTargetRef} />
          <SheetContext value={controls}>{sheet}</SheetContext>
          <DoubleTapGuard />
        </View>
      ))}
    </SheetContext>
  );
}

export function useSheet(): SheetControls {
  return useRequiredContext(SheetContext, 'SheetContext');
}

const styles = StyleSheet.create({ content: { flex: 1 } });
