import type { Instance } from '@cropprice/core/accounts/schemas';
import { useQuery } from '@tanstack/react-query';
import { send } from './http';

export const useInstance = () =>
  useQuery({ queryKey: ['instance'], queryFn: () => send<Instance>({ url: '/instance' }) });
