import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Pressable } from './pressable';
import { Text } from './text';

interface ViewSwitchProps<T> {
  options: readonly { value: T; label: string }[];
  value: T;
  onChange(value: T): void;
}

export function ViewSwitch<T extends string>({ options, value, onChange }: ViewSwitchProps<T>): ReactElement {
  return (
    <View role="tablist" className="flex-row rounded-xl bg-card">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            className="flex-1 p-1"
          >
            <View className={`grow justify-center rounded-lg px-1 ${isSelected ? 'bg-raised' : 'bg-card'}`}>
              <Text kind="label" tone={isSelected ? 'body' : 'muted'} className="text-center">
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
