import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { looks, type Look } from '@/features/imaging/recipe';
import type { ReactElement } from 'react';
import { View } from 'react-native';

const LABELS: Record<Look, string> = { photo: 'Photo', brighter: 'Brighter', text: 'Text', 'as-is': 'Drawing' };

export function LookSwitch({ value, onChange }: { value: Look; onChange(look: Look): void }): ReactElement {
  return (
    <View role="radiogroup" aria-label="Look" className="flex-row flex-wrap">
      {looks.map((look) => (
        <Pressable
          key={look}
          role="radio"
          aria-label={LABELS[look]}
          aria-checked={look === value}
          onPress={() => onChange(look)}
          className="grow items-center justify-center"
        >
          <View className={`rounded-full px-3 py-1.5 ${look === value ? 'bg-primary' : 'bg-page'}`}>
            <Text kind="label" tone={look === value ? 'inverse' : 'muted'}>
              {LABELS[look]}
            </Text>
          </View>
        </Pressable>
      ))}
    </View>
  );
}
