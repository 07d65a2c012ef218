export type WebPageProps = {
  url: string;
  onLoaded(): void;
  /** The page could not be reached, or its server says that it is gone. */
  onFailed(): void;
};
