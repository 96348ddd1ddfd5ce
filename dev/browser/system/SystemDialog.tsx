import type { ReactNode } from 'react';

interface SystemDialogProps {
  title: string;
  dark?: boolean;
  onClose(): void;
  children: ReactNode;
}

const show = (dialog: HTMLDialogElement | null) => dialog?.showModal();

/** Something that the phone's system, and not the app, would draw. */
export function SystemDialog({
  title,
  dark = false,
  onClose,
  children,
}: SystemDialogProps) {
  return (
    <dialog
      ref={show}
      className={`system ${dark ? 'dark' : 'light'}`}
      aria-label={title}
      onClose={onClose}
      // A picker may be mounted inside the very field that opens it.
      onClick={event => event.stopPropagation()}
    >
      <h2 dir="auto">{title}</h2>
      {children}
    </dialog>
  );
}
