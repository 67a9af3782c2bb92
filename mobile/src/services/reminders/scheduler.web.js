import { createMemoryScheduler } from './memoryScheduler';

// A browser cannot schedule a notification for a time when the page is closed.
export const scheduler = createMemoryScheduler('unsupported');
