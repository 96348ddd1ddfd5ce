import type { Embedding, KeptPhoto } from './matcher';

export interface Reference {
  /** New with each enrollment. */
  id: string;
  employeeId: string;
  embedding: Embedding;
  modelHash: string;
  fingerprint: Uint8Array | null;
}

interface NewReference {
  photo: KeptPhoto;
  embedding: Embedding;
  modelHash: string;
  enrolledAt: string;
}

export interface Verdict {
  punchId: string;
  score: number;
  clearFace: boolean;
  /** The employee has sent this same picture before. */
  reused: boolean;
}

export interface NewCheck extends Verdict {
  checkedAt: string;
  photo?: KeptPhoto & { brightness: number };
}

export interface FaceStore {
  enrollment(
    employeeId: string,
  ): Promise<{ faceEnrolled: boolean; canReenroll: boolean }>;
  allowReenrollment(employeeId: string, requestId: string): Promise<void>;
  reenrollmentUsed(requestId: string): Promise<boolean>;
  /** Uses up one allowance, if the employee has any. */
  spendReenrollment(employeeId: string, usedAt: string): Promise<void>;

  reference(employeeId: string): Promise<Reference | null>;
  referencePhoto(employeeId: string): Promise<Buffer | null>;
  /** Also closes the old face's open findings of a shared face. */
  setReference(employeeId: string, reference: NewReference): Promise<void>;
  /** Does nothing if that enrollment has been replaced. */
  updateEmbedding(reference: Reference): Promise<void>;

  verdicts(employeeId: string, punchIds: string[]): Promise<Verdict[]>;
  addCheck(employeeId: string, check: NewCheck): Promise<void>;
  punchPhoto(employeeId: string, punchId: string): Promise<Buffer | null>;
  /** Of the employee's punch photos whose brightness is in the range. */
  fingerprints(
    employeeId: string,
    brightness: { min: number; max: number },
  ): Promise<(Uint8Array | null)[]>;
  /** Spares the photos of punches under review. Answers how many went. */
  deletePhotosBefore(instant: string, limit: number): Promise<number>;

  /** References that have yet to be compared with everyone else's. */
  uncompared(limit: number): Promise<Reference[]>;
  /** A page of all references, in the order of their employees' ids. */
  referencesAfter(
    employeeId: string | null,
    limit: number,
  ): Promise<Reference[]>;
  markCompared(references: Reference[]): Promise<void>;
  /** Does nothing if either enrollment has been replaced. */
  addSharedFace(pair: [Reference, Reference], foundAt: string): Promise<void>;
  /** Those of the employees with a finding that HR has not accepted. */
  withSharedFace(employeeIds: string[]): Promise<string[]>;
}
