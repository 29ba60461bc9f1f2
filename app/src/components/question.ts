export interface Question {
  title: string;
  message: string;
  /** Names what agreeing does, such as "Delete". */
  agreeLabel: string;
  destructive?: boolean;
}
