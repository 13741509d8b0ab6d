import { createContext } from 'preact';
import { useContext } from 'preact/hooks';
import type { SessionPrincipal } from '../../auth/principal.ts';
import type { FieldError, FormValues } from '../http/forms.ts';

export interface RefusedForm {
  values: FormValues;
  error: FieldError;
}

interface PageState {
  session?: SessionPrincipal;
  csrfToken?: string;
  confirmation?: string;
  refusedForm?: RefusedForm;
}

export const PageContext = createContext<PageState>({});

export function usePageState(): PageState {
  return useContext(PageContext);
}
