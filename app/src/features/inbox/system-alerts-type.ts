export type AlertPermission = 'granted' | 'denied' | 'undetermined';

export interface SystemAlert {
  title: string;
  body: string;
  /** The page that tapping it opens. */
  path: string;
}

/** The device's own notifications. */
export interface SystemAlerts {
  permission(): Promise<AlertPermission>;
  /** Prompts the user if they have not answered yet. */
  ask(): Promise<boolean>;
  show(alert: SystemAlert): Promise<unknown>;
  onOpen(listener: (path: string) => void): () => void;
  clear(): Promise<unknown>;
}
