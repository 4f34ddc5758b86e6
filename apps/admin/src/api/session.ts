import { type SignIn } from '@aaiye/schemas/auth';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

interface SessionState {
  session: SignIn | null;
}

export const useSession = create<SessionState>()(
  persist((): SessionState => ({ session: null }), { name: 'aaiye.console' }),
);
