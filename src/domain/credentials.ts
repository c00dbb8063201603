import { z } from 'zod';
import { email, requiredText } from './fields';

const newPassword = z.string().min(8, 'password_short').max(72, 'too_long:72');
const code = z
  .string()
  .overwrite((typed) => typed.replace(/\s/g, ''))
  .regex(/^\d{6,10}$/, 'code_invalid');

export const emailForm = z.object({ email });
export const signInForm = z.object({ email, password: z.string().min(1, 'password_required') });
export const signUpForm = z.object({ email, password: newPassword });
export const codeForm = z.object({ code });
export const passwordForm = z.object({ password: newPassword });
export const displayNameForm = z.object({ display_name: requiredText(130, 'name_required') });
export const recoveryForm = z.object({ code, password: newPassword });
