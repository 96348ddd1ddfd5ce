export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

/** Both calls are refused as `unavailable` while mail cannot be sent. */
export interface Mailer {
  /** Succeeds for a mailbox that does not exist too, so as not to reveal it. */
  send(mail: Mail): Promise<void>;
  check(): Promise<void>;
}
