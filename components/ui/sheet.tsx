import { COLUMN_WIDTH, MOTION_MS, SIDE_MARGIN } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { useSingleTap } from '@/hooks/use-single-tap';
import { notify } from '@/services/notify';
import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Platform, Pressable, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Motion } from './motion';

interface SheetProps {
  label: string;
  /** It names what the sheet shows, if that can change. Each new page starts at its top. */
  page?: string;
  /** A swipe down, the backdrop and Android's back button all call this. */
  onDismiss(): void;
  /** It is true while a stray touch beside the sheet must not close it. */
  ignoresBackdrop?: boolean;
  children: ReactNode;
}

const TIMING = { duration: MOTION_MS };

/** It is open while it is mounted. With no closing animation to wait for, it can always reopen at once. */
export function Sheet({ label, page, onDismiss, ignoresBackdrop, children }: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const onBackdrop = useSingleTap(ignoresBackdrop ? undefined : () => onDismiss());
  const dismiss = useEffectEvent(onDismiss);
  const content = useRef<BottomSheetScrollViewMethods>(null);

  // The library can leave a sheet out of place if its room changes while it moves, so each new room gets a new one.
  const [room, setRoom] = useState({ height: 0, changes: 0 });
  const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent): void =>
    setRoom(({ height, changes }) => ({
      height: layout.height,
      changes: height > 0 && height !== layout.height ? changes + 1 : changes,
    }));

  // A message about the screen beneath would cover the sheet's own controls.
  useEffect(() => notify.clear(), []);
  useEffect(() => void content.current?.scrollTo({ y: 0, animated: false }), [page]);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      dismiss();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <View
      role="dialog"
      aria-label={label}
      // A phone flattens a view that draws nothing, and VoiceOver's escape gesture would then miss it.
      collapsable={false}
      onAccessibilityEscape={onDismiss}
      className="absolute inset-0 items-center"
    >
      <Motion from={{ opacity: 0 }} to={{ opacity: 1 }} style={StyleSheet.absoluteFill}>
        <Pressable aria-hidden tabIndex={-1} onPress={onBackdrop} className="flex-1 cursor-default bg-black/50" />
      </Motion>
      {/* A browser scrolls even a hidden overflow to reach a control, which would leave the sheet out of place. */}
      <View style={styles.column} onLayout={onLayout} className="web:[&>div]:!overflow-clip">
        <BottomSheet
          key={room.changes}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          enablePanDownToClose
          enableContentPanningGesture={false}
          onClose={onDismiss}
          topInset={insets.top + 12}
          animationConfigs={TIMING}
          handleComponent={Handle}
          backgroundComponent={Background}
        >
          <BottomSheetScrollView ref={content}>
            <View style={{ paddingHorizontal: SIDE_MARGIN, paddingBottom: insets.bottom + 16 }}>{children}</View>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </View>
  );
}

// The library's own parts announce themselves to screen readers as sliders.
function Handle(): ReactElement {
  return <View className="my-3 h-1 w-9 self-center rounded-full bg-muted" />;
}

function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, styles.background, { backgroundColor: useColors().sheet }]} />;
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH, pointerEvents: 'box-none' },
  background: { borderTopLeftRadius: 20, borderTopRightRadius: 20, pointerEvents: 'none' },
});
