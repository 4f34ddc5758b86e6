import { type SignIn } from '@aaiye/schemas/auth';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

interface SavedSignIn {
  session: SignIn | null;
}

export const useSession = create<SavedSignIn>()(
  persist((): SavedSignIn => ({ session: null }), { name: 'aaiye.console' }),
);
