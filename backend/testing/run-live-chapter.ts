// For the app's tests, which cannot load the server themselves: runs a live chapter on the given port until stopped.
import { LiveChapter } from './google-provider';

const chapter = await new LiveChapter(Number(process.argv[2])).start();
process.once('SIGTERM', () => void chapter.stop().then(() => process.exit(0)));
console.log('Ready');
