type Unsubscribe = () => void;

export interface PushService {
  /** Asks for permission if need be. Gives this device's token, or null if it can't have one. */
  register(): Promise<string | null>;
  /** Whether the person has refused notifications. */
  isDenied(): Promise<boolean>;
  /** Opens this app's page in the phone's settings, where they can change their mind. */
  openSettings(): Promise<void>;
  /** A push arrived while the app was open. */
  onReceive(listener: () => void): Unsubscribe;
  /** A push was tapped, which may be what launched the app. `path` is the screen that it names. */
  onOpen(listener: (path: string) => void): Unsubscribe;
}
