import { tva, type VariantProps } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

const textStyle = tva({
  base: '',
  variants: {
    kind: {
      title: 'text-2xl font-bold',
      heading: 'text-lg font-semibold',
      body: 'text-base',
      label: 'text-sm font-medium',
      note: 'text-sm',
      caption: 'text-xs',
    },
    tone: {
      body: 'text-body',
      muted: 'text-muted',
      inverse: 'text-inverse',
      success: 'text-success',
      danger: 'text-danger',
    },
  },
});

export function Text({
  kind = 'body',
  tone = 'body',
  className,
  ...props
}: TextProps & VariantProps<typeof textStyle>): ReactElement {
  const isHeading = kind === 'title' || kind === 'heading';
  return (
    <NativeText
      role={isHeading ? 'heading' : undefined}
      maxFontSizeMultiplier={isHeading ? 1.5 : 2}
      className={textStyle({ kind, tone, class: className })}
      {...props}
    />
  );
}
