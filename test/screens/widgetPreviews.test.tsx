import { render, screen, within } from '@testing-library/react-native';
import { WidgetPreviews } from '../../src/components/widgets/WidgetPreviews';
import { buildWidgetTimelines } from '../../src/domain/widgetTimeline';
import { getInstant, PUBLISHED_AT, SOURCE, TIMEZONE, TUESDAY } from '../unit/widget/fixtures';

function renderPreview(title: string, source = SOURCE, now = PUBLISHED_AT) {
  const timelines = buildWidgetTimelines(source, PUBLISHED_AT, TIMEZONE);
  render(<WidgetPreviews timelines={timelines} now={now} />);
  return within(screen.getByLabelText(`${title} widget preview`));
}

test('the friends preview shows each pinned friend with a status and a time', () => {
  const preview = renderPreview('Pinned friends');

  for (const text of ['Ada', 'In Class', 'until 10:00', 'Ben', 'Free', 'until 11:30']) {
    expect(preview.getByText(text)).toBeOnTheScreen();
  }
});

test('the friends preview says how to fill an empty widget', () => {
  const preview = renderPreview('Pinned friends', { ...SOURCE, pinnedFriends: [] });

  expect(preview.getByText('Pin friends in the app')).toBeOnTheScreen();
});

test('a preview shows the entry that applies at the given time', () => {
  const preview = renderPreview('Now and Next', SOURCE, getInstant(TUESDAY, '11:00'));

  expect(preview.getByText('Now · until 12:00')).toBeOnTheScreen();
  expect(preview.getByText('Next · tomorrow 09:00')).toBeOnTheScreen();
});
