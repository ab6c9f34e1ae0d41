import { useSession } from './useSession';

export const useIsCoordinator = () => useSession().user?.role === 'coordinator';
