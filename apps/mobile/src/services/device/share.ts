import { Share } from 'react-native';

export async function deviceShare(message: string): Promise<void> {
  await Share.share({ message });
}
