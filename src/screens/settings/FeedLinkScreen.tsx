import type { ReactNode } from 'react';
import { FeedLinkField } from '../../components/auth/ProfileFields';
import { Typography } from '../../components/common/Typography';
import { EditorScreen } from '../../components/settings/EditorScreen';
import { feedLinkSchema } from '../../domain/inputSchemas';
import { useForm } from '../../hooks/useForm';
import { useServices } from '../../hooks/useServices';

export function FeedLinkScreen(): ReactNode {
  const { timetable, toast } = useServices();
  const form = useForm({
    initialValues: { feedLink: '' },
    schemas: { feedLink: feedLinkSchema },
    async onSubmit({ feedLink }) {
      await timetable.replaceFeedLink(feedLink);
      toast.showMessage('Your calendar link is saved.');
    },
  });

  return (
    <EditorScreen
      title="Calendar link"
      form={form}
      offlineText="Checking a link needs a connection."
    >
      <Typography tone="neutral">
        Your link is private. It’s used only to sync your timetable, and is never shown again.
      </Typography>
      <FeedLinkField {...form.getFieldProps('feedLink')} />
    </EditorScreen>
  );
}
