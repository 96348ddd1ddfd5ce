import type { Language } from '@lerem/core/api/fields';
import type { Site } from '@lerem/core/geo/geofence';

export interface Employee {
  id: string;
  name: string;
  email: string;
  timezone: string;
  language: Language;
  managerId: string | null;
  isManager: boolean;
  active: boolean;
}

export interface DeviceToken {
  employeeId: string;
  token: string;
  platform: string;
  updatedAt: string;
}

export interface EmployeeStore {
  byId(id: string): Promise<Employee | null>;
  byEmail(email: string): Promise<Employee | null>;
  hasMailDomain(domain: string): Promise<boolean>;
  /** By name. */
  sitesOf(id: string): Promise<Site[]>;
  /** The present manager, if active and flagged as one; never oneself. */
  deciderOf(id: string): Promise<Employee | null>;
  setLanguage(id: string, language: Language): Promise<void>;
  /** A token belongs to whoever saved it last. */
  saveDeviceToken(deviceToken: DeviceToken): Promise<void>;
  deleteDeviceTokensBefore(updatedAt: string): Promise<void>;
}
