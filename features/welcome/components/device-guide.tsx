import { Text } from '@/components/ui/text';
import { COLUMN_LIST } from '@/constants/layout';
import { describeInks } from '@/features/devices/inks';
import { deviceModels } from '@/features/devices/models';
import type { Evidence } from '@/features/devices/types';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

const GROUPS: [Evidence, title: string, detail: string][] = [
  ['several-reports', 'Very likely', 'Several owners have published how these take a picture.'],
  ['one-report', 'Likely', 'One owner has published how each takes a picture.'],
  ['inferred', 'Worth a try', 'These are worked out from similar products. The first picture may come out mirrored.'],
];

const UNSUPPORTED = [
  'Huawei Nova cases',
  'Some Waveshare NFC displays, though not the 2.9″ G',
  'Screens with three colors, such as black, white and red',
  'Cases that accept only their maker’s app, by encryption',
];

export function DeviceGuide(): ReactElement {
  return (
    <ScrollView testID="device-guide" tabIndex={0} contentContainerStyle={[COLUMN_LIST, { gap: 20 }]}>
      <Text kind="note" tone="muted">
        The app is for e-ink cases and displays with no battery, which take their picture and their power over NFC. It
        has not yet been tried on a real one, so this list rests on what owners have published.
      </Text>
      {GROUPS.map(([evidence, title, detail]) => (
        <Section key={evidence} testID={`evidence-${evidence}`} title={title} detail={detail}>
          {deviceModels
            .filter((model) => model.evidence === evidence)
            .map((model) => (
              <View key={model.modelId} accessible className="rounded-xl bg-card px-4 py-3">
                <Text className="font-medium">{model.soldAs}</Text>
                <Text kind="caption" tone="muted">
                  {`In the app: ${model.name} · ${describeInks(model)}`}
                </Text>
              </View>
            ))}
        </Section>
      ))}
      <Section
        title="Not listed?"
        detail="Many others use the same chip. Cast any picture to yours. If the app can draw on it, it offers “Set it up”, sends a test card, and asks what you see."
      />
      <Section title="These do not work">
        {UNSUPPORTED.map((product) => (
          <Text key={product} kind="note" tone="muted">
            {product}
          </Text>
        ))}
      </Section>
    </ScrollView>
  );
}

interface SectionProps {
  title: string;
  detail?: string;
  testID?: string;
  children?: ReactNode;
}

function Section({ title, detail, testID, children }: SectionProps): ReactElement {
  return (
    <View testID={testID} className="gap-2">
      <Text kind="heading">{title}</Text>
      {detail && (
        <Text kind="note" tone="muted">
          {detail}
        </Text>
      )}
      {children}
    </View>
  );
}
