export interface HostedPageProps {
  title: string;
  url: string;
  /** In place of going back. */
  onLeave?: () => void;
}
