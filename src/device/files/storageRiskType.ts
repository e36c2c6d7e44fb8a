/** The platform may delete the projects by itself to free space. */
export interface StorageRisk {
  /** Installs the app, where the platform offers that as the remedy. */
  install: (() => void) | null;
}
