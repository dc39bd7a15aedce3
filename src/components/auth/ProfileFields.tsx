import type { ReactNode } from 'react';
import type { FieldProps } from '../../hooks/useForm';
import { useServices } from '../../hooks/useServices';
import { Caption } from '../common/Caption';
import { TextField } from '../common/TextField';

export function DisplayNameField(props: FieldProps): ReactNode {
  return <TextField label="Display name" autoCapitalize="words" autoComplete="name" {...props} />;
}

export function StudentIdField(props: FieldProps): ReactNode {
  const { studentIdHint } = useServices().campus;
  return (
    <TextField
      label="Student ID"
      hint={studentIdHint}
      autoCapitalize="characters"
      autoComplete="off"
      {...props}
    />
  );
}

export function FeedLinkField(props: FieldProps): ReactNode {
  const { feedLinkInstructions } = useServices().campus;
  return (
    <>
      <TextField
        label="Calendar link"
        inputMode="url"
        autoCapitalize="none"
        autoComplete="off"
        {...props}
      />
      <Caption>{feedLinkInstructions}</Caption>
    </>
  );
}
