import { useServices } from '../../services';
import { toast, toastError } from '../overlays/toast';

/** Returns `copy(text, {title, hint})`, which says how it went and resolves to whether it worked. */
export function useCopy() {
  const { clipboard } = useServices();
  return async (text, confirmation) => {
    try {
      await clipboard.write(text);
    } catch {
      toastError({ code: 'clipboard' });
      return false;
    }
    toast(confirmation);
    return true;
  };
}
