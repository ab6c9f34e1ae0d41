/* global expect */
import { renderHook, waitFor } from '@testing-library/react-native';

import { RuntimeProvider } from '@/contexts/RuntimeContext';

export function mount(phone, hook) {
  const counter = { renders: 0 };
  const view = renderHook(
    () => {
      counter.renders += 1;
      return hook();
    },
    {
      wrapper: ({ children }) => (
        <RuntimeProvider runtime={phone.runtime}>{children}</RuntimeProvider>
      ),
    }
  );
  return { ...view, counter };
}

export const hasStatus = (view, status) =>
  waitFor(() => expect(view.result.current.status).toBe(status));
