/** What a push shows, and the app's screen that a tap on it opens. */
export interface PushContent {
  title: string;
  body: string;
  /** A route of the phone app, such as `/booking/<id>`. */
  path: string;
}
