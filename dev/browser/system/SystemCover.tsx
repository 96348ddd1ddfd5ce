import { system, type Cover } from '../this-phone';
import { SystemDialog } from './SystemDialog';

const close = () => system.update({ cover: null });

/** The system's PDF viewer, share sheet or settings. */
export function SystemCover({ cover }: { cover: Cover }) {
  const { title, body } = contentOf(cover);
  return (
    <SystemDialog title={title} onClose={close}>
      {body}
      <footer>
        {cover.kind === 'share' && (
          <a
            download={cover.name}
            href={`data:${cover.mimeType},${encodeURIComponent(cover.text)}`}
          >
            Save
          </a>
        )}
        <button onClick={close}>Done</button>
      </footer>
    </SystemDialog>
  );
}

function contentOf(cover: Cover) {
  switch (cover.kind) {
    case 'pdf':
      return {
        title: cover.title,
        body: (
          <object
            aria-label={cover.title}
            type="application/pdf"
            data={`${cover.url}#toolbar=0&view=FitH`}
          />
        ),
      };
    case 'share':
      return { title: cover.name, body: <pre tabIndex={0}>{cover.text}</pre> };
    case 'settings':
      return {
        title: 'Settings',
        body: (
          <p>
            A phone opens its {cover.page} settings here. Use the panel beside
            the phone instead.
          </p>
        ),
      };
  }
}
