import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { Card, ListCard } from '../../components/common/Card';
import { LinkRow } from '../../components/common/ListRow';
import { Screen, ScreenBody } from '../../components/common/Screen';
import { Section } from '../../components/common/Section';
import { Typography } from '../../components/common/Typography';
import { WidgetPreviews } from '../../components/widgets/WidgetPreviews';
import { useNow } from '../../hooks/useCampusTime';
import { useWidgetTimelines } from '../../hooks/useWidgetTimelines';
import type { StackScreenProps } from '../../types/routes';

const STEPS = [
  'Touch and hold an empty spot on your home screen.',
  ...(Platform.OS === 'ios'
    ? ['Tap Edit, then Add Widget.', 'Search for Quadtime and choose a widget.']
    : ['Tap Widgets and find Quadtime.', 'Drag a widget to where you want it.']),
];

export function WidgetsScreen({ navigation }: StackScreenProps<'Widgets'>): ReactNode {
  const timelines = useWidgetTimelines();
  const now = useNow();
  return (
    <Screen title="Widgets" caption="As they look right now">
      <ScreenBody>
        <WidgetPreviews timelines={timelines} now={now} />
        <ListCard>
          <LinkRow
            icon="swap-vertical"
            title="Reorder pins"
            onPress={() => navigation.navigate('PinOrder')}
          />
        </ListCard>
        <Section title="Add a widget">
          <Card>
            {STEPS.map((step, index) => (
              <Typography key={step}>
                {index + 1}. {step}
              </Typography>
            ))}
          </Card>
        </Section>
      </ScreenBody>
    </Screen>
  );
}
