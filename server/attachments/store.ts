export interface Attachment {
  id: string;
  employeeId: string;
  /** A request carries it. */
  claimed: boolean;
  createdAt: string;
}

export interface AttachmentStore {
  /** Does nothing if the id is taken. */
  add(attachment: Attachment, photo: Buffer): Promise<void>;
  byId(id: string): Promise<Attachment | null>;
  photo(id: string): Promise<Buffer | null>;
  /** False if the employee has no such attachment. */
  claim(employeeId: string, id: string): Promise<boolean>;
  deleteUnclaimed(before: string): Promise<void>;
}
