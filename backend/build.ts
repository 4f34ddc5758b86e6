import { bundle } from './bundle';

await bundle(['src/main.ts'], 'dist');
