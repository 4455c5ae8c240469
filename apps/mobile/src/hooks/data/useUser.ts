import type { User } from '@moonlap/api-client';
import { useStore } from 'zustand';
import { useAccount } from './useAccount';

export function useUser(): User {
  return useStore(useAccount().user);
}
