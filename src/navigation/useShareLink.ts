import { showErrorToast } from '../components/common/toast';
import { usePlatform } from '../platform/PlatformContext';

interface SharedLink {
  title: string;
  /** A path of `deepLinks.ts`, such as `p/<postId>` or `e/<eventId>?invite=<token>`. */
  path: string;
}

/** Returns a function that opens the system's share sheet with a web link to a screen. */
export function useShareLink(): (link: SharedLink) => void {
  const { config, sharing } = usePlatform();
  return ({ title, path }) => {
    sharing
      .shareLink({ title, url: `${config.apiUrl}/${path}` })
      .catch(showErrorToast);
  };
}
