import type { Mail } from '../../mail/inbox';
import { autofill } from './phones';

export function MailInbox({ mail }: { mail: Mail[] }) {
  return (
    <section aria-live="polite">
      <h2>Mail inbox</h2>
      <small>Only the company’s addresses, at example.com, get mail.</small>
      {mail.length === 0 && <p className="row">Sign-in codes arrive here.</p>}
      {mail.map(({ to, subject, text, code }, index) => (
        <div key={index} className="row">
          <details>
            <summary>
              <b className="code">{code ?? subject}</b> to {to}
            </summary>
            <pre dir="auto">{`${subject}\n\n${text}`}</pre>
          </details>
          {code && (
            <button onClick={() => autofill('code', code)}>
              Type the code
            </button>
          )}
        </div>
      ))}
    </section>
  );
}
