export interface TextFile {
  name: string;
  /** Its media type, such as `application/json`. */
  type: string;
  text: string;
}

/** Hands the person a file, to keep or to open in another app. */
export type SaveFile = (file: TextFile) => Promise<void>;
