import { showErrorToast } from '../components/common/toast';
import { usePlatform } from '../platform/PlatformContext';
import type { OperatorUrls } from '../platform/types/system';

/** The links among `names` whose URL the build sets, in the order given. */
export function useOperatorLinks(names: readonly (keyof OperatorUrls)[]) {
  const { config, links } = usePlatform();
  return names.flatMap(name => {
    const url = config.operatorUrls[name];
    return url === null
      ? []
      : [
          {
            name,
            openUrl: () => void links.openUrl(url).catch(showErrorToast),
          },
        ];
  });
}
