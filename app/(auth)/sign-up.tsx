import type { ReactNode } from 'react';
import { CredentialsForm } from '@/components/auth/CredentialsForm';

export default function SignUpRoute(): ReactNode {
  return <CredentialsForm purpose="signUp" />;
}
