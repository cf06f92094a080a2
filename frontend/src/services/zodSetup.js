import { config } from 'zod';

// Before the first schema is built: the content security policy forbids compiling parsers.
config({ jitless: true });
