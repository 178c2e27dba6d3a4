export interface HostedPageProps {
  title: string;
  url: string;
  /** It leads to a bank that refuses a web view. */
  needsBrowser?: boolean;
  /** In place of going back. */
  onLeave?: () => void;
}
