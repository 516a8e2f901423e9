import type { ReactNode } from 'react';
import { DeleteAccount } from '@/components/accounts/delete-account';

export default function DeleteAccountRoute(): ReactNode {
  return <DeleteAccount />;
}
