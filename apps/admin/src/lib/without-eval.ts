import { z } from 'zod';

// Zod would otherwise try `eval` as it builds a schema, which the content security policy forbids.
z.config({ jitless: true });
