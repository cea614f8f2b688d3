import { showToast } from '../ui/toast';
import { useDevice } from './contexts';

export function useCopy(): (text: string) => void {
  const device = useDevice();
  return (text) => {
    void device
      .copyText(text)
      .then((isCopied) => showToast(isCopied ? 'Copied' : 'Couldn’t copy. Select the text instead.'));
  };
}
