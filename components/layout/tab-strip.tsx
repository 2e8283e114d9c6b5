import { useColors } from '@/hooks/use-colors';
import { useMeasuredSize } from '@/hooks/use-measured-size';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../ui/icon';
import { Motion } from '../ui/motion';
import { Pressable } from '../ui/pressable';
import { Text } from '../ui/text';

const MARKER_WIDTH = 48;

export function TabStrip({
  state,
  navigation,
  insets,
  icons,
}: BottomTabBarProps & { icons: Record<string, IconName> }): ReactElement {
  const [size, onLayout] = useMeasuredSize();
  const backgroundColor = useColors().body;
  return (
    <View className="border-t border-card bg-page" style={{ paddingBottom: insets.bottom }}>
      {size && (
        <Motion
          to={{ translateX: (size.width / state.routes.length) * (state.index + 0.5) - MARKER_WIDTH / 2 }}
          style={{ position: 'absolute', top: -1, left: 0, width: MARKER_WIDTH, height: 2, backgroundColor }}
        />
      )}
      <View role="tablist" className="flex-row" onLayout={onLayout}>
        {state.routes.map(({ key, name }, index) => {
          const tone = index === state.index ? 'body' : 'muted';
          return (
            <Pressable
              key={key}
              role="tab"
              aria-label={name}
              aria-selected={index === state.index}
              onPress={() => navigation.navigate(name)}
              className="flex-1 items-center gap-1 pb-2 pt-3"
            >
              <Icon name={icons[name]} tone={tone} />
              <Text kind="caption" tone={tone} maxFontSizeMultiplier={1.4}>
                {name}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
