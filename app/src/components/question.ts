export interface Question {
  title: string;
  message: string;
  /** Names what agreeing does, such as "Delete". */
  agreeLabel: string;
  /** Defaults to "Cancel". */
  refuseLabel?: string;
  destructive?: boolean;
}
