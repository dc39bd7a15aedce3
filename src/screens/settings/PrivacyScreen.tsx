import type { ReactNode } from 'react';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Screen, ScreenBody } from '../../components/common/Screen';
import { Section } from '../../components/common/Section';
import { Typography } from '../../components/common/Typography';
import { useAccountPhase } from '../../hooks/useAccount';
import type { StackScreenProps } from '../../types/routes';

const TOPICS = [
  {
    title: 'What is stored',
    paragraphs: [
      'Your name, university email and student ID, your timetable and its sync history, your settings and status, and your friends, pins, groups and blocks. A calendar link or a notification token is stored too, if your campus uses them.',
      'It is kept in the Google Firebase project that runs Quadtime for your campus, with a copy on your phone for offline use. Signing out erases the copy.',
      'Quadtime never uses your location, and has no advertising or analytics.',
    ],
  },
  {
    title: 'Who sees it',
    paragraphs: [
      'Friends see your name. While sharing is on, they also see your status, your lunch time and when you have classes, from yesterday to two weeks ahead. They never see your courses, rooms, lecturers, email or other friends.',
      'Another student sees your name when you send them a request or they scan your code. A student who types your ID learns only that you use Quadtime.',
      'The staff who run Quadtime for your campus can access its database.',
    ],
  },
  {
    title: 'What deletion leaves',
    paragraphs: [
      'Deleting your account removes your data at once, and within 30 days at the latest.',
      "Two things remain: a record that a deletion happened, under your old random account number, and a scrambled form of your student ID wherever another student blocked, declined or removed you. It keeps their choice in force, and can't be read by any student.",
    ],
  },
];

export function PrivacyScreen({ navigation }: StackScreenProps<'Privacy'>): ReactNode {
  const isSignedIn = useAccountPhase() !== 'signedOut';
  return (
    <Screen title="Privacy">
      <ScreenBody>
        {TOPICS.map(({ title, paragraphs }) => (
          <Section key={title} title={title}>
            <Card>
              {paragraphs.map((paragraph) => (
                <Typography key={paragraph}>{paragraph}</Typography>
              ))}
            </Card>
          </Section>
        ))}
        {isSignedIn && (
          <Button
            variant="outlined"
            tone="danger"
            label="Delete account"
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        )}
      </ScreenBody>
    </Screen>
  );
}
