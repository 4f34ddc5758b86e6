import './styles.css';
import '@/lib/without-eval';

import { QueryClientProvider } from '@tanstack/react-query';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { RouterProvider } from 'react-router/dom';
import { Toaster } from 'sonner';

import { queryClient } from '@/api/queries';
import { applyTokens } from '@/lib/tokens';
import { router } from '@/routes';

applyTokens(document.documentElement);

createRoot(document.getElementById('root') as HTMLElement).render(
  <StrictMode>
    <QueryClientProvider client={queryClient}>
      {/* In a transition, a dismissed dialog would linger and swallow the next keystrokes. */}
      <RouterProvider router={router} useTransitions={false} />
      <Toaster theme="system" position="top-center" className="font-sans!" />
    </QueryClientProvider>
  </StrictMode>,
);
