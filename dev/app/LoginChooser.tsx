import type { ReactNode } from 'react';
import { getCampusEmail } from '../campus';
import { DEMO_LOGINS } from '../demo/logins';
import { useLoginPrompt } from './loginPrompt';

function openDialog(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
}

export function LoginChooser(): ReactNode {
  const { prompt } = useLoginPrompt();
  if (!prompt) return null;
  const cancelPrompt = (): void => prompt.reject('sign_in_cancelled');

  return (
    <dialog
      ref={openDialog}
      className="dev-tool dev-chooser"
      aria-labelledby="dev-chooser-title"
      onClose={cancelPrompt}
    >
      <h2 id="dev-chooser-title">Choose a test login</h2>
      <ul>
        {Object.values(DEMO_LOGINS).map(({ studentId, name, description }) => (
          <li key={studentId}>
            <button onClick={() => prompt.accept(getCampusEmail(studentId))}>
              <strong>{name}</strong>
              <small>
                {studentId} · {description}
              </small>
            </button>
          </li>
        ))}
      </ul>
      <form action={(fields) => prompt.accept(fields.get('email') as string)}>
        <label>
          Other email
          <input name="email" type="email" required />
        </label>
        <button>Use email</button>
      </form>
      <footer>
        <button onClick={() => prompt.reject('sign_in_refused')}>Google refuses</button>
        <button onClick={cancelPrompt}>Cancel</button>
      </footer>
    </dialog>
  );
}
