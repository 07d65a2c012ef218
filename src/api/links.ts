export interface Links {
  /** Opens a web address in the phone's browser. */
  openInBrowser(url: string): Promise<void>;
  /** Opens a `mailto:` link. False when no mail app takes it. */
  openMail(mailtoUrl: string): Promise<boolean>;
}
