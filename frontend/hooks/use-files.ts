import { openFile, type RemoteFile } from '@/services/files';
import { type Action, useAction } from './use-api';

/** Downloads a file and opens it. Make its address with `routeUrl` or `mediaUrl`. */
export function useOpenFile(): Action<RemoteFile, void> {
  return useAction(openFile);
}
